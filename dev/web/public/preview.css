@font-face {
  font-family: 'Andika';
  src: url('/fonts/Andika.ttf');
}

@font-face {
  font-family: 'Andika-Bold';
  src: url('/fonts/Andika-Bold.ttf');
}

@font-face {
  font-family: 'Nunito-ExtraBold';
  src: url('/fonts/Nunito-ExtraBold.ttf');
}

@font-face {
  font-family: 'Ionicons';
  src: url('/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: #f3f6fd;
}

#root {
  display: flex;
  flex-direction: column;
}

.loading-message {
  margin: auto;
  padding: 24px;
  color: #232347;
  font-family: 'Andika', sans-serif;
  text-align: center;
}

/* The app draws its own focus border. */
input:focus,
textarea:focus {
  outline: none;
}
