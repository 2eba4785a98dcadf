.panel {
  flex-direction: column;
  gap: 12px;
  overflow-y: auto;
  font:
    13px/18px Geist-Regular,
    sans-serif;
  color: light-dark(#1f2937, #f3f4f6);

  section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 10px;
    padding: 14px 16px;
    border-radius: 14px;
    background: light-dark(#fff, #1f2937);
  }
  h2 {
    margin: 0;
    font: 14px Geist-SemiBold;
  }
  b {
    font: inherit;
    font-family: Geist-SemiBold;
  }
  p,
  small {
    display: block;
    margin: 0;
    font-size: inherit;
    color: light-dark(#4b5563, #d1d5db);
  }
  button,
  select {
    padding: 7px 10px;
    border: 1px solid light-dark(#e5e7eb, #4b5563);
    border-radius: 8px;
    font: inherit;
    color: inherit;
    background: light-dark(#f8fafc, #111827);
  }
  button:enabled {
    cursor: pointer;
  }
  button:enabled:hover {
    border-color: #6366f1;
  }
  label {
    display: flex;
    align-items: center;
    gap: 4px;
    min-height: 24px;
    accent-color: #4f46e5;
  }
  .controls {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
  }
  .reminders {
    display: grid;
    gap: 6px;
    max-height: 190px;
    overflow-y: auto;
  }
  .reminders:empty {
    display: none;
  }
  .reminders button {
    text-align: left;
  }
  .reminders button:enabled {
    background: light-dark(#fef3c7, #54300b);
  }
}
