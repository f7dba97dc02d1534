/*
 * On a phone, a screen under the top one keeps its layout. The browser's navigator sets `display: none` on it instead,
 * where a virtualised list measures each row as 0 high and mounts all of them.
 */
#root div[style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none;
}
