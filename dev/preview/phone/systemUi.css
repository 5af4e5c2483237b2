.system-backdrop {
  background: #00000066;

  h2,
  p {
    margin: 0;
  }

  [tabindex='-1'] {
    outline: none;
  }

  button {
    min-height: 46px;
    border: 0;
    background: none;
    color: var(--link);
    font: inherit;
    outline-offset: -3px;
    cursor: pointer;

    &:active {
      opacity: 0.6;
    }
  }

  .preferred,
  strong {
    font-weight: 600;
  }

  .destructive {
    color: var(--danger);
  }
}

.system-alert {
  display: grid;
  width: 280px;
  margin: auto;
  overflow: hidden;
  border-radius: 18px;
  background: light-dark(#f7f7f9, #25262c);
  text-align: center;
  animation: alert-enter 180ms ease-out;

  h2 {
    padding: 20px 18px 6px;
    font-size: 17px;
    font-weight: 600;
  }

  p {
    padding: 0 18px 18px;
    font-size: 13px;
    line-height: 1.35;
  }

  button {
    border-top: 1px solid var(--border);

    &:hover {
      background: #8080801a;
    }
  }
}

.system-sheet {
  display: grid;
  gap: 12px;
  margin-top: auto;
  padding: 22px 16px calc(12px + var(--inset-bottom));
  overflow-y: auto;
  border-radius: 24px 24px 0 0;
  background: var(--card);
  animation: sheet-enter 260ms ease-out;

  h2 {
    font-size: 20px;
  }

  small {
    display: block;
    color: var(--text-secondary);
    font-size: 13px;
    line-height: 1.4;
  }

  .preferred {
    min-height: 50px;
    border-radius: 14px;
    background: var(--button);
    color: #ffffff;
  }
}

.sheet-group {
  padding: 0 16px;
  border-radius: 14px;
  background: var(--fill);
}

.sheet-row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px 0;

  & + & {
    border-top: 1px solid var(--border);
  }

  span {
    flex: 1;
  }

  input {
    width: 20px;
    height: 20px;
    margin: 0;
    accent-color: var(--link);
  }
}

.sheet-actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
}

.system-notice {
  position: absolute;
  inset: calc(var(--inset-top) + 6px) 10px auto;
  display: grid;
  gap: 3px;
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 10px 32px #00000038;
  font-size: 14px;
  animation: notice-enter 240ms ease-out;

  a {
    overflow: hidden;
    color: var(--link);
    line-height: 24px;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

@media (prefers-reduced-motion: no-preference) {
  @keyframes alert-enter {
    from {
      scale: 1.1;
    }
  }

  @keyframes sheet-enter {
    from {
      translate: 0 100%;
    }
  }

  @keyframes notice-enter {
    from {
      translate: 0 -160%;
    }
  }
}
