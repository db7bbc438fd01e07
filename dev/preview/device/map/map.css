#root .map-view {
  position: absolute;
  inset: 0;
  /* Keeps the markers' z-index below the views that cover the map. */
  isolation: isolate;
}
.map-marker {
  display: flex;
  align-items: center;
  justify-content: center;
  width: max-content;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.map-attribution {
  position: absolute;
  z-index: 2;
  margin: 4px 16px;
  padding: 1px 6px;
  border-radius: 6px;
  background: #48484a;
  color: #fff;
  font:
    10px/14px Inter-Medium,
    sans-serif;
  pointer-events: none;
}

/* Unlike a phone, a browser scrolls `overflow: hidden` to reveal a focused field. */
.map-view ~ div:has([data-testid='map-sheet-handle']) {
  overflow: clip !important;
}

/* A phone's scroll gesture raises the sheet. A mouse wheel must reach its end without that. */
#root [data-testid='trip-sheet-content'] {
  margin-bottom: 40vh;
}
