#panel:not(:empty) {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(auto-fit, minmax(380px, 1fr));
  align-content: start;
  gap: 12px;
  padding: 20px 24px;
  overflow: auto;
  color: #e8eef3;
  background: #0a1118;
  color-scheme: dark;
  accent-color: #62d6f0;
}

#panel {
  h1,
  h2,
  p {
    margin: 0;
  }
  h1 {
    font-size: 24px;
  }
  h2 {
    font-size: 17px;
    font-weight: 600;
  }
  small {
    color: #a3b5c4;
    font-size: 14px;
  }
  .column,
  section {
    display: flex;
    flex-direction: column;
    gap: 12px;
  }
  section {
    gap: 10px;
    padding: 16px;
    border-radius: 20px;
    background: #141f2a;
  }
  .wide {
    grid-column: 1 / -1;
  }
  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }
  .row > button {
    flex: 1;
  }
  button,
  a,
  output,
  ::file-selector-button {
    padding: 12px 14px;
    border: 0;
    border-radius: 12px;
    color: inherit;
    background: #223140;
    font:
      600 15px Inter,
      sans-serif;
    text-decoration: none;
    white-space: nowrap;
  }
  button {
    cursor: pointer;
  }
  a,
  button[aria-pressed='true'] {
    color: #04202b;
    background: #62d6f0;
  }
  .alarm {
    color: #ff7a73;
  }
  input[type='checkbox'] {
    width: 20px;
    height: 20px;
  }
  .slider {
    display: grid;
    grid-template-columns: 110px 1fr 84px;
    gap: 8px;
  }
  .slider > :last-child {
    text-align: right;
  }
  svg {
    border-radius: 12px;
    background: #0c2131;
    cursor: crosshair;
  }
  .notification {
    padding: 8px 12px;
    border-radius: 12px;
    background: #0a1118;
    overflow-wrap: anywhere;
  }
}
