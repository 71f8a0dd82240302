@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #050505;
}

#root {
  display: flex;
}

/* A phone draws no scroll bars and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

/*
 * react-native-safe-area-context reads the insets from the padding of this
 * element. They are those of a phone with a notch, or of a small one without.
 */
body > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

@media (max-height: 700px) {
  body > [style*='safe-area-inset'] {
    padding: 20px 0 0 !important;
  }
}
