.simulator {
  flex: 0 1 690px;
  min-width: 0;
  font-size: 13px;
  font-variant-numeric: tabular-nums;
}

.panel {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(330px, 100%), 1fr));
  gap: 12px;
  max-height: 100dvh;
  padding: 16px 0;
  overflow-y: auto;

  h1,
  h2,
  p {
    margin: 0;
  }

  header {
    display: flex;
    flex-wrap: wrap;
    grid-column: 1 / -1;
    align-items: center;
    gap: 10px;
  }

  h1 {
    flex: 1;
    font-size: 17px;
    white-space: nowrap;
  }

  small {
    display: block;
    overflow: hidden;
    color: var(--text-secondary);
    font-size: 12px;
    font-weight: 400;
    text-overflow: ellipsis;
  }
}

.panel-column {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);

  &:last-child {
    flex: 1;
  }

  h2 {
    display: flex;
    align-items: center;
    gap: 8px;
    margin-bottom: 4px;
    font-size: 14px;
    font-weight: 650;

    .icon {
      width: 14px;
      height: 14px;
      color: var(--link);
    }
  }
}

.route-overview {
  display: grid;
  grid-template-rows: minmax(0, 1fr) auto;
  height: clamp(140px, 22dvh, 220px);
  padding: 0 12px;
  border-radius: 12px;
  background: var(--fill);
  color: var(--text-secondary);
  font-size: 12px;

  > svg:not(.icon) {
    width: 100%;
    height: 100%;
  }

  polyline {
    fill: none;
    stroke: #007aff;
    stroke-width: 3.5;
    stroke-linecap: round;
    stroke-linejoin: round;
  }

  circle {
    stroke: #ffffff;
    stroke-width: 2;
  }

  &.empty {
    grid-template-rows: none;
    place-content: center;
    justify-items: center;
    gap: 10px;
  }

  .icon {
    height: 24px;
    opacity: 0.6;
  }
}

.sign-in-code {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 8px 8px 8px 12px;
  border-radius: 12px;
  background: var(--fill);

  span {
    flex: 1;
    min-width: 0;
  }

  output {
    font-size: 20px;
    font-weight: 650;
    letter-spacing: 0.08em;
  }
}

.event-log {
  flex: 1;
  min-height: 88px;
  contain: size;
  overflow-y: auto;
  color: var(--text-secondary);
  font-size: 12px;
  line-height: 1.5;

  p {
    display: grid;
    grid-template-columns: max-content 1fr;
    gap: 10px;
    overflow-wrap: anywhere;
  }

  strong {
    color: var(--text);
    font-weight: 550;
  }
}

.panel-handle {
  display: none;
}

@media (width < 760px), (height < 480px) {
  .simulator {
    --sheet-height: 62dvh;
    z-index: 1;
  }

  /* Narrower than the app's 16 px gutter, so that it covers no control. */
  .panel-handle {
    position: fixed;
    right: 0;
    bottom: 50dvh;
    display: grid;
    place-items: center;
    width: 14px;
    height: 64px;
    padding: 0;
    border: 0;
    border-radius: 8px 0 0 8px;
    background: #5b5f6bb3;
    color: #ffffff;
    font-size: 11px;
    cursor: pointer;

    &[aria-expanded='true'] {
      right: 12px;
      bottom: calc(var(--sheet-height) + 8px);
      width: 44px;
      height: 44px;
      border-radius: 50%;
      font-size: 18px;
    }

    &[aria-expanded='false'] + .panel {
      display: none;
    }
  }

  .panel {
    position: fixed;
    inset: auto 0 0;
    grid-auto-rows: max-content;
    height: var(--sheet-height);
    padding: 16px 12px;
    border-top: 1px solid var(--border);
    border-radius: 24px 24px 0 0;
    background: var(--page);
    box-shadow: 0 -8px 32px #00000033;
  }
}
