/* Makes the browser behave like a phone. Nothing here styles the app itself. */

@font-face {
  font-family: 'Reddit Sans';
  font-weight: 400;
  src: url('../assets/fonts/RedditSans-Regular.ttf');
}
@font-face {
  font-family: 'Reddit Sans';
  font-weight: 500;
  src: url('../assets/fonts/RedditSans-Medium.ttf');
}
@font-face {
  font-family: 'Reddit Sans';
  font-weight: 700;
  src: url('../assets/fonts/RedditSans-Bold.ttf');
}

/* A phone's Arabic system font, in place of the desktop's fallback. */
@font-face {
  font-family: 'Reddit Sans';
  font-weight: 400;
  unicode-range: U+0600-06FF;
  src: local('Noto Sans Arabic Regular');
}
@font-face {
  font-family: 'Reddit Sans';
  font-weight: 500;
  unicode-range: U+0600-06FF;
  src: local('Noto Sans Arabic Regular');
}
@font-face {
  font-family: 'Reddit Sans';
  font-weight: 700;
  unicode-range: U+0600-06FF;
  src: local('Noto Sans Arabic Bold');
}

body {
  overflow: hidden;
  background: #d9dbd6;
}

/* A Modal renders in a div at the end of the body; the transform confines it. */
#phone,
body > div:not([id]):has([aria-modal]) {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: clip;
  transform: translateZ(0);
  user-select: none;

  @media (min-width: 501px) {
    right: auto;
    left: max(8px, 50vw - 360px);
    width: 390px;
    height: min(844px, 100vh - 16px);
    margin-block: auto;
    border-radius: 40px;
  }
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;

  @media (max-height: 700px) {
    padding-top: 20px !important;
    padding-bottom: 0 !important;
  }
}

/* On a phone, textAlign 'left' means the start of the layout direction. */
[dir='rtl'] .text-left:not(.text-center) {
  text-align: right;
}

/* The system font scale. Tab labels and calendar days limit theirs. */
:is(div, h1, input).font-sans {
  zoom: var(--font-scale);
}
:is([role='tablist'], [data-testid='calendar'], [data-testid='weekday-header'])
  div.font-sans {
  zoom: min(var(--font-scale), 1.3);
}

#phone input,
[aria-modal] [tabindex='-1'] {
  outline: none;
}

* {
  scrollbar-width: none;
}

.time-picker {
  position: relative;

  & input {
    position: absolute;
    inset-block: 0;
    inset-inline-end: 0;
    min-width: 100%;
    padding-inline: 14px;
    border-radius: 22px;
    background: var(--accentTint);
    color: var(--accent);
    font: 700 15px 'Reddit Sans';
    opacity: 0;

    &:focus-within {
      opacity: 1;
    }
  }
}
