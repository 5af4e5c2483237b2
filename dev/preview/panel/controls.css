.panel {
  :is(button, select) {
    min-height: 32px;
    padding: 0 10px;
    border: 0;
    border-radius: 9px;
    font: inherit;
    font-weight: 550;
    cursor: pointer;
  }

  select {
    border-right: 8px solid transparent;
    background: var(--fill);
    color: var(--text);
  }

  button {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 7px;
    background: var(--link-fill);
    color: var(--link);
    white-space: nowrap;

    &.primary {
      min-height: 36px;
      background: var(--button);
      color: #ffffff;
    }

    &.destructive {
      color: var(--danger);
    }

    &:enabled:hover {
      filter: brightness(0.97);
    }

    &:enabled:active {
      opacity: 0.7;
    }

    &:disabled {
      opacity: 0.45;
      cursor: default;
    }
  }

  header button {
    border: 1px solid var(--border);
    background: var(--card);
  }

  [type='range'] {
    flex: 1;
    min-width: 0;
    accent-color: var(--link);
  }

  :focus-visible,
  .segments label:has(:focus-visible) {
    outline: 2px solid var(--link);
    outline-offset: 1px;
  }
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 8px;
  min-height: 32px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;

  button {
    flex: 1;
    white-space: nowrap;
  }
}

.range-value {
  width: 34px;
  color: var(--text-secondary);
  text-align: end;
}

.switch {
  appearance: none;
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, #ffffff 9px, transparent 10px) left / 24px
    24px no-repeat;
  background-color: light-dark(#b4b8c4, #4b4d59);
  transition: background 150ms;
  cursor: pointer;

  &:checked {
    background-color: var(--button);
    background-position: right;
  }
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 9px;
  background: var(--fill);

  label {
    position: relative;
    min-width: 42px;
    padding: 0 9px;
    border-radius: 7px;
    color: var(--text-secondary);
    font-size: 12px;
    font-weight: 550;
    line-height: 26px;
    text-align: center;

    &:has(:checked) {
      background: var(--raised);
      box-shadow: 0 1px 3px #00000026;
      color: var(--text);
    }
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }
}
