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
