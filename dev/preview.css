@font-face {
  font-family: Geist-Light;
  src: url('../assets/fonts/Geist-Light.ttf');
}
@font-face {
  font-family: Geist-Regular;
  src: url('../assets/fonts/Geist-Regular.ttf');
}
@font-face {
  font-family: Geist-Medium;
  src: url('../assets/fonts/Geist-Medium.ttf');
}
@font-face {
  font-family: Geist-SemiBold;
  src: url('../assets/fonts/Geist-SemiBold.ttf');
}
/* A browser would fall back to regular Chinese under a semibold family name. */
@font-face {
  font-family: Geist-SemiBold;
  src:
    local('Noto Sans CJK SC Bold'), local('PingFang SC Semibold'),
    local('Microsoft YaHei Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  /* Phones do not snap glyphs to pixels. */
  text-rendering: geometricPrecision;
}
.phone {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: clip;
}
.phone *,
body > div:not(#root) * {
  scrollbar-width: none;
}
.panel {
  display: none;
}

/* The renderer drops maxFontSizeMultiplier. */
[data-testid='bar-title'] {
  --most-text-scale: 1.3;
}

/* A FlashList under display: none measures nothing and mounts every row. */
div[style*='display: none']:has([data-testid$='list']) {
  display: flex !important;
  visibility: hidden;
}

@media (min-width: 600px) {
  html:not(.frameless) {
    --width: min(390px, 100vw - 280px);
    --height: min(844px, 100vh - 48px);
    --left: max(24px, 50vw - 430px);
    --top: calc(50vh - var(--height) / 2);
    color-scheme: light dark;
    background: light-dark(#e8eaf3, #0b0f1a);

    /* Sheets are windows of their own, which the renderer appends to the body. */
    .phone,
    body > div:not(#root):not(:empty) {
      position: fixed;
      inset: var(--top) auto auto var(--left);
      width: var(--width);
      height: var(--height);
      border-radius: 28px;
      contain: strict;
    }
    .phone {
      box-shadow:
        0 0 0 10px light-dark(#111827, #374151),
        0 24px 60px #1118274d;
    }
    .panel {
      display: flex;
      position: fixed;
      inset: var(--top) 16px var(--top) calc(var(--left) + var(--width) + 36px);
      max-width: 430px;
    }
  }
}
