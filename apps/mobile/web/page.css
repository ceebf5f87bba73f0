@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

body {
  display: grid;
  place-items: center;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #dcdfe4;
  -webkit-font-smoothing: antialiased;
}

#phone {
  position: relative;
  display: flex;
  width: 100vw;
  height: 100dvh;
  /* Unlike `hidden`, this cannot be scrolled by focus inside a rising sheet. */
  overflow: clip;
}

@media (min-width: 600px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 32px;
    box-shadow: 0 12px 48px rgb(0 0 0 / 20%);
  }
}

@media (prefers-color-scheme: dark) {
  body {
    background: #2a2a2e;
  }
}
