* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #f3f6fd;
  color: #232347;
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
header {
  padding: 1.5rem 1rem 4.5rem;
  background: linear-gradient(120deg, #0273b0, #6462ac);
  color: #fff;
  font-size: 1.75rem;
  font-weight: 800;
  text-align: center;
}
main {
  width: min(34rem, 100% - 2rem);
  margin: -3rem auto 0;
  padding: clamp(1.25rem, 5vw, 2rem);
  border-radius: 1.5rem;
  background: #fff;
  box-shadow: 0 0.25rem 1.5rem #2323471a;
}
h1 {
  margin: 0;
  font-size: 1.5rem;
  line-height: 1.25;
}
ul {
  padding-left: 1.25rem;
}
li + li {
  margin-top: 0.5rem;
}
.field {
  display: block;
  margin-top: 1rem;
  font-weight: 600;
}
.field input {
  width: 100%;
  min-height: 3rem;
  margin-top: 0.25rem;
  padding: 0 0.875rem;
  border: 2px solid #8585a8;
  border-radius: 0.75rem;
  color: inherit;
  font: inherit;
  font-weight: 400;
}
.confirmation {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 2.75rem;
  margin: 1rem 0;
}
.confirmation input {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  margin: 0;
  accent-color: #6462ac;
}
button {
  width: 100%;
  min-height: 3.25rem;
  border: 0;
  border-radius: 2rem;
  background: #b3261e;
  color: #fff;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
button:hover,
button:active {
  background: #8c1d18;
}
:focus-visible {
  outline: 3px solid #028bd3;
  outline-offset: 2px;
}
[role='alert'] {
  padding: 0.75rem 1rem;
  border-radius: 0.75rem;
  background: #fdecea;
  color: #8c1d18;
  font-weight: 600;
}
.hint {
  margin-bottom: 0;
  color: #565678;
  font-size: 0.9375rem;
}
nav {
  padding: 1rem;
  text-align: center;
}
nav a {
  display: inline-block;
  padding: 0.75rem;
  color: #4b499a;
}
nav a[aria-current='true'] {
  color: inherit;
  font-weight: 700;
  text-decoration: none;
}
