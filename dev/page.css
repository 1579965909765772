@font-face {
  font-family: Nunito-Medium;
  src: url('../src/assets/fonts/Nunito-Medium.ttf');
}

@font-face {
  font-family: Nunito-Bold;
  src: url('../src/assets/fonts/Nunito-Bold.ttf');
}

@font-face {
  font-family: Nunito-Black;
  src: url('../src/assets/fonts/Nunito-Black.ttf');
}

@font-face {
  font-family: Lucide;
  src: url('@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  background: #050506;
  color-scheme: dark;
  font-family: Nunito-Bold, sans-serif;
  overscroll-behavior: none;
  touch-action: manipulation;
}

#root {
  display: flex;
  overflow: hidden;
}

#root > p {
  margin: auto;
  padding: 24px;
  text-align: center;
}

/* As on a phone, a covered screen keeps its size, so its list stays short and in place. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
