/* An A4 page at half size. */
.shared-page {
  height: 148.5mm;
  overflow: auto hidden;
  border-radius: 8px;
  outline: 1px solid light-dark(#e5e7eb, #4b5563);

  iframe {
    display: block;
    width: 210mm;
    height: 297mm;
    margin: 0 -105mm -148.5mm 0;
    border: 0;
    scale: 0.5;
    transform-origin: 0 0;
    color-scheme: light;
    background: #fff;
  }
}
