@tailwind base;
@tailwind components;
@tailwind utilities;

/* The web client's background before its script has loaded. */
body {
  background-color: theme('colors.background');
  color-scheme: dark;
}
