.panel .widgets {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  /* Drawn at a phone's sizes, then reduced to stand side by side. */
  zoom: 0.78;
}

.panel .widget {
  display: flex;
  width: 158px;
  height: 158px;
  border-radius: 22px;
  color: #fff;
  background: linear-gradient(
    to bottom right,
    light-dark(#4f46e5, #312e81),
    light-dark(#7c3aed, #5b21b6)
  );

  &.medium {
    width: 338px;
  }
  button {
    display: flex;
    flex-direction: column;
    white-space: nowrap;
  }
  .summary {
    container-type: inline-size;
    flex: 1;
    align-items: flex-start;
    padding: 16px;
    border: 0;
    border-radius: inherit;
    background: none;
  }
  .title {
    margin-top: auto;
  }
  .amount {
    font-family: Geist-Light, sans-serif;
    line-height: 34px;
    letter-spacing: -0.5px;
  }
  .add {
    align-items: center;
    justify-content: center;
    gap: 4px;
    width: 36%;
    margin: 16px 16px 16px 0;
    border-color: #ffffff40;
    border-radius: 16px;
    font-family: Geist-Medium, sans-serif;
    background: #ffffff1f;
  }
}
