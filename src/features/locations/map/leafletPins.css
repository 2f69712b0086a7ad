/* LeafletMap.tsx sets the variables from the theme. */
.building-pin {
  position: relative;
  display: grid;
  place-items: center;
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  cursor: pointer;
}

.building-pin:active {
  opacity: 0.6;
}

.building-pin-count {
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  border: 3px solid var(--card);
  border-radius: 50%;
  background: var(--primary);
  box-shadow: 0 2px 6px rgb(0 0 0 / 25%);
  color: var(--on-primary);
  font: 14px var(--font);
}

.building-pin-count:empty::after {
  content: '';
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: currentColor;
}

.building-pin-label {
  position: absolute;
  top: 100%;
  left: 50%;
  max-width: 120px;
  padding: 4px 10px;
  overflow: hidden;
  border-radius: 999px;
  background: var(--card);
  box-shadow: 0 1px 4px rgb(0 0 0 / 20%);
  color: var(--text);
  font: 12px/16px var(--font);
  text-overflow: ellipsis;
  white-space: nowrap;
  transform: translateX(-50%);
}

[data-label-position='above'] .building-pin-label {
  top: auto;
  bottom: 100%;
}

[data-label-position='hidden']:not(:hover, :focus-within) .building-pin-label {
  display: none;
}

.leaflet-container .leaflet-control-scale-line {
  margin: 0 0 11px 11px;
  border-width: 1px;
  background: none;
  color: var(--text);
  font: 12px/16px var(--font);
  text-shadow: none;
}
