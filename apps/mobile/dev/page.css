@import './fonts.css';
@import './panel/panel.css';

body {
  display: flex;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #000;
  font:
    500 16px Inter,
    sans-serif;
}

#phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow: clip;
  background: #000;
  /* A layer of its own gets greyscale text antialiasing, as on a phone. */
  will-change: transform;
}

#phone * {
  scrollbar-width: none;
}

#phone ::selection {
  color: currentColor;
  background: color-mix(in srgb, currentColor 25%, transparent);
}

/* A covered screen keeps its layout, as on a phone. With rows of height 0, FlashList renders all of its data. */
#phone [style*='display: none'][aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A browser can scroll the bottom sheet's `overflow: hidden` hosts, which a phone cannot. */
[data-testid='map-area'],
[data-testid='map-area'] > div {
  overflow: clip !important;
}

.lock-screen {
  flex: 1;
  border: 0;
  color: #c40000;
  background: #000;
  font: inherit;
}

body:has(#panel > *) {
  background: #223140;

  #phone {
    flex: 0 0 390px;
    align-self: center;
    height: min(844px, 100dvh - 48px);
    margin: 0 40px;
    border: 10px solid #000;
    border-radius: 30px;
    outline: 1px solid #667c8e;
  }
}
