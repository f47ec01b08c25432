/* The page is transparent, so the app's background shows between the sheets. */
:root {
  color-scheme: only light;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  /* Pinching redraws the document instead of magnifying the web page. */
  touch-action: pan-x pan-y;
}

#container .page {
  margin: 12px auto;
  box-shadow: 0 0 6px rgb(0 0 0 / 16%);
}

/* This rule would request pdf.js's loading image, which is not shipped. */
#container .page::after {
  content: none;
}
