body {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 24px;
  background: var(--tint);
  text-align: center;
}
main {
  max-width: 460px;
  padding: 40px 28px;
  border: 1px solid var(--line);
  border-radius: 24px;
  background: var(--surface);
}
.badge {
  width: 80px;
  height: 80px;
  border-radius: 50%;
  font-size: 2.2rem;
}
h1 {
  margin-top: 20px;
  font-size: 1.6rem;
}
h2 {
  font-size: 1.125rem;
}
p {
  margin-top: 8px;
  color: var(--muted);
  font-size: 1rem;
}
div {
  margin-top: 24px;
  padding-top: 24px;
  border-top: 1px solid var(--line);
}
