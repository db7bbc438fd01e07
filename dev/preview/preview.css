@font-face {
  font-family: Inter-Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

:root {
  color-scheme: light dark;
  --page: light-dark(#fcfcfc, #1c1c1e);
  --inset: light-dark(#f2f2f7, #2c2c2e);
  --secondary: light-dark(#636366, #aeaeb2);
  --action: light-dark(#0761e0, #6cb4ff);
  --error: light-dark(#c9251b, #ff8a80);
  --hairline: light-dark(#e5e5e5, #48484a);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  background: var(--page);
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
  overflow: clip;
}

/* A phone shows neither scroll bars nor a focus ring on a text input. */
* {
  scrollbar-width: none;
}
input:focus,
textarea:focus {
  outline: none;
}

/* Under `display: none`, a covered screen's FlashList has no height and mounts every row. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Stand-ins for the system's alerts and sheets. */
dialog {
  width: 250px;
  padding: 20px 16px 4px;
  border: 0;
  border-radius: 16px;
  background: var(--inset);
  text-align: center;
  overflow-wrap: anywhere;
}
dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}
dialog h2 {
  margin: 0 0 8px;
  font: 17px Inter-SemiBold;
}
dialog p {
  margin: 0 0 16px;
}
dialog input {
  min-height: 44px;
  margin-bottom: 16px;
  font: 16px Inter-Regular;
}
dialog button {
  width: 100%;
  min-height: 46px;
  border: 0;
  border-top: 1px solid var(--hairline);
  background: none;
  color: var(--action);
  font: 16px Inter-Medium;
  cursor: pointer;
}
dialog button.destructive {
  color: var(--error);
}
