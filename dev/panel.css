#panel {
  color: #111827;
  font:
    500 13px 'Reddit Sans',
    sans-serif;

  & aside {
    position: fixed;
    z-index: 1;
    top: 50%;
    right: 8px;
    left: calc(max(8px, 50vw - 360px) + 406px);
    display: grid;
    gap: 14px;
    max-width: 314px;
    max-height: calc(100vh - 48px);
    overflow: auto;
    padding: 20px;
    border-radius: 20px;
    background: #ffffff;
    box-shadow: 0 8px 24px #11182729;
    translate: 0 -50%;
  }

  & h1 {
    font-size: 17px;
    font-weight: 700;
  }

  & fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  & legend {
    margin-bottom: 6px;
    color: #5b6472;
  }

  & fieldset button {
    padding: 7px 11px;
    border-radius: 16px;
    background: #e7f5ec;
    color: #2f6f3f;

    &:active,
    &[aria-pressed='true'] {
      background: #2f6f3f;
      color: #ffffff;
    }
  }

  /* The handle stays within the status bar inset, where the app has no control. */
  & .handle {
    position: fixed;
    z-index: 1;
    top: 0;
    left: 50%;
    display: none;
    height: 20px;
    padding-inline: 14px;
    border-radius: 0 0 10px 10px;
    background: #111827;
    color: #ffffff;
    font-size: 11px;
    translate: -50%;
  }

  @media (max-width: 500px) {
    & .handle {
      display: block;
    }

    & aside {
      left: 8px;
      margin-inline: auto;
    }

    & .handle[aria-expanded='false'] + aside {
      display: none;
    }
  }
}
