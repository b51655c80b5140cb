@font-face {
  font-family: Pretendard-Regular;
  src: url('@fonts/Pretendard-Regular.woff2');
  font-display: swap;
}

@font-face {
  font-family: Pretendard-SemiBold;
  src: url('@fonts/Pretendard-SemiBold.woff2');
  font-display: swap;
}

@font-face {
  font-family: Pretendard-Bold;
  src: url('@fonts/Pretendard-Bold.woff2');
  font-display: swap;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@fonts/MaterialDesignIcons.woff2');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

body {
  background: light-dark(#f8f8f8, #121212);
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

:where(:focus-visible) {
  outline: 2px solid light-dark(#1a1a1a, #f5f5f5);
  outline-offset: -2px;
}
