@import '../fonts.css';

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll bars take no room, and its fields have no focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* Icons keep their size when a phone's text is larger. */
[style*='MaterialDesignIcons'] {
  text-size-adjust: none;
}
