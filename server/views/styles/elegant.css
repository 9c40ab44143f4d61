/* Ivory paper, serif headings, an arched portrait and ruled lists. */
:root {
  --ground: #fbf7ef;
  --surface: #fffdf9;
  --ink: #26211a;
  --muted: #5c5346;
  --line: #e2d6bf;
  --gold: #b4893c;
  --badge: transparent;
  --radius: 4px;
  --control-radius: 3px;
}
h1,
h2,
h3,
.identity,
.initial,
.tagline,
.footer-name,
.step-list li::before {
  font-family: Fraunces, Indic, Georgia, serif;
}
h1,
h2,
h3,
.initial {
  font-weight: 560;
}
h1,
h2 {
  color: var(--deep);
}
h2,
.introduction,
.about,
.steps,
.hero,
.footer,
.enquiry-layout > div {
  text-align: center;
}
h2::after {
  content: '';
  display: block;
  width: 56px;
  height: 2px;
  margin: 18px auto 0;
  background: var(--gold);
}
.introduction,
.tagline,
.bio,
.footer p {
  margin-inline: auto;
}
.introduction {
  margin-top: 18px;
}
.badge,
.enquiry-link {
  border: 1px solid var(--gold);
}
.badge {
  border-radius: 50%;
}
.header {
  border-bottom: 4px double var(--line);
}
.identity {
  font-size: 1.2rem;
  font-weight: 560;
}

.hero {
  padding-block: 48px 40px;
  background: radial-gradient(60% 60% at 50% 30%, #f3e7cf, transparent);
}
.portrait {
  justify-self: center;
  width: 200px;
  height: 244px;
  border-radius: 200px 200px 4px 4px;
  outline: 1.5px solid var(--gold);
  outline-offset: 9px;
}
.portrait::before,
.portrait::after {
  content: '';
  position: absolute;
  bottom: -10px;
  width: min(240px, 50vw - 130px);
  height: 1.5px;
}
.portrait::before {
  right: 100%;
  background: linear-gradient(to left, var(--gold), transparent);
}
.portrait::after {
  left: 100%;
  background: linear-gradient(to right, var(--gold), transparent);
}
.role {
  color: #7a5a1e;
}
.tagline {
  color: var(--muted);
}
.actions,
.contact-list {
  justify-content: center;
}

.about,
.steps {
  border-block: 1px solid var(--line);
  background: var(--surface);
}
.about + div > .steps:first-child {
  border-top: 0;
}
.bio {
  max-width: 40em;
  margin-top: 24px;
}
.facts {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 24px 56px;
}
.facts li {
  flex-direction: column;
  gap: 8px;
}
.plan-list {
  gap: 0;
  border-bottom: 1px solid var(--line);
}
.plan {
  padding-block: 28px 16px;
  border-top: 1px solid var(--line);
}
.plan h3 {
  font-size: 1.5rem;
}
.step-list li::before {
  display: block;
  color: #8f6a25;
  font-size: 2.5rem;
  line-height: 1.4;
}
.step-list p {
  max-width: 22em;
  margin-inline: auto;
}
.enquiry-layout {
  max-width: 660px;
}
.contact-list {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 32px;
}
.enquiry-panel {
  border: 1px solid var(--gold);
  outline: 1px solid var(--line);
  outline-offset: 5px;
}
.footer {
  --ink: #fff;
  --muted: var(--pale);
  background: var(--deep);
}

@media (min-width: 900px) {
  .hero {
    padding-block: 64px 72px;
  }
  .portrait {
    width: 250px;
    height: 300px;
  }
  .plan-list {
    margin-top: 48px;
  }
  .plan {
    display: grid;
    grid-template-columns: 180px 1fr 300px;
    align-items: start;
    gap: 40px;
    padding-block: 32px;
  }
}
