/* A dark page with large type; on a wide screen the profile stays beside the sections. */
:root {
  --ground: #0c1017;
  --surface: #171d28;
  --ink: #f5f7fa;
  --muted: #b3bdcc;
  --line: #2a3342;
  --accent: var(--bright);
  --on-accent: #0c1017;
  --badge: #ffffff14;
  --radius: 24px;
  --control-radius: 999px;
  color-scheme: dark;
}
.header {
  border-bottom: 1px solid var(--line);
}
.hero {
  --accent: #fff;
  --on-accent: var(--deep);
  overflow: hidden;
  margin: 16px 12px 0;
  border-radius: 28px;
  background: linear-gradient(
    170deg,
    var(--brand),
    var(--deep) 55%,
    var(--night)
  );
}
.hero-layout {
  gap: 24px;
  padding: 12px 12px 20px;
}
.hero-text {
  padding-inline: 12px;
}
.portrait {
  height: min(84vw, 340px);
  overflow: hidden;
  border-radius: 18px;
}
.portrait img {
  object-position: 50% 30%;
}
.initial {
  background: #ffffff1f;
  color: #fff;
  font-size: 9rem;
}
.role,
.tagline {
  color: var(--pale);
}
h1 {
  margin-top: 6px;
  font-size: clamp(2.3rem, 4vw, 2.9rem);
}
.tagline {
  margin-top: 10px;
  font-size: 1.0625rem;
}
.actions {
  margin-top: 20px;
}
.actions .button {
  flex: 1 1 auto;
}

section {
  padding-block: 52px 8px;
}
.contact-bar {
  margin-top: 32px;
}
h2 {
  font-size: clamp(1.9rem, 3.8vw, 2.75rem);
  font-weight: 800;
}
.bio {
  color: #dfe5ee;
  font-size: clamp(1.125rem, 1.8vw, 1.375rem);
  line-height: 1.65;
}
.facts {
  grid-template-columns: repeat(auto-fit, minmax(min(200px, 100%), 1fr));
  gap: 12px;
}
.facts li {
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 20px;
}
.plan-list {
  grid-template-columns: repeat(auto-fill, minmax(min(280px, 100%), 1fr));
  gap: 14px;
}
.plan {
  padding: 24px 24px 12px;
  border-radius: var(--radius);
  background: var(--surface);
}
.plan:first-child {
  background: linear-gradient(150deg, var(--night), var(--surface));
  box-shadow: inset 0 0 0 1px var(--brand);
}
.plan dl {
  padding-top: 14px;
  border-top: 1px solid var(--line);
}
.step-list li {
  padding-top: 14px;
  border-top: 2px solid var(--accent);
}
.step-list li::before {
  content: counter(step, decimal-leading-zero);
  display: block;
  margin-bottom: 8px;
  color: var(--accent);
  font-weight: 700;
}
.contact-list {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 32px;
}
.error {
  color: #fca5a5;
}
.field > [aria-invalid] {
  border-color: #fca5a5;
}
.footer {
  margin-top: 44px;
  border-top: 1px solid var(--line);
}

@media (min-width: 900px) {
  .container,
  main {
    max-width: 1280px;
  }
  main {
    display: grid;
    grid-template-columns: 400px 1fr;
    align-items: start;
    gap: 56px;
    margin-inline: auto;
    padding: 32px 40px 0;
  }
  .hero {
    margin: 0;
  }
  .portrait {
    height: 300px;
  }
  section {
    padding-block: 24px 56px;
  }
  section .container {
    padding-inline: 0;
  }
  .plan-list {
    grid-template-columns: 1fr 1fr;
  }
  .plan:last-child:nth-child(odd) {
    grid-column: span 2;
  }
  .step-list {
    gap: 24px;
  }
  .footer {
    margin-top: 16px;
  }
}
@media (min-width: 900px) and (min-height: 760px) {
  .hero {
    position: sticky;
    top: 24px;
  }
}
