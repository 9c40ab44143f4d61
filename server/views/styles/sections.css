.skip-link {
  position: absolute;
  top: -100px;
  left: 12px;
  z-index: 2;
  padding: 12px 16px;
  background: #fff;
  color: #000;
}
.skip-link:focus {
  top: 12px;
}
.preview-banner {
  padding: 10px 20px;
  background: #fef3c7;
  color: #713f12;
  font-size: 0.9375rem;
  font-weight: 600;
  text-align: center;
}
.header-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-height: 72px;
  padding-block: 10px;
}
.identity {
  display: flex;
  align-items: center;
  gap: 12px;
  font-weight: 700;
  line-height: 1.35;
}
.logo {
  flex: none;
  border-radius: 10px;
  background: #fff;
  object-fit: contain;
}
.header nav {
  display: flex;
  flex: none;
  align-items: center;
  gap: 32px;
  font-size: 0.9375rem;
  font-weight: 600;
}
.section-link {
  display: none;
  padding-block: 12px;
}
.section-link:hover,
.plan-link:hover,
.contact-list a:hover {
  text-decoration: underline;
  text-underline-offset: 4px;
}
.enquiry-link {
  padding: 10px 18px;
  border-radius: var(--control-radius);
  background: var(--badge);
  color: var(--accent);
}

.hero-layout {
  display: grid;
  gap: 32px;
}
.portrait {
  position: relative;
}
.portrait img,
.initial {
  position: relative;
  display: grid;
  place-items: center;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  background: var(--pale);
  object-fit: cover;
}
.initial {
  color: var(--brand);
  font-size: 6rem;
  font-weight: 700;
}
.role {
  font-size: 0.875rem;
  font-weight: 700;
  letter-spacing: var(--label-tracking);
  text-transform: uppercase;
}
:lang(hi) .role,
:lang(gu) .role {
  font-size: 1.0625rem;
}
h1 {
  margin-top: 12px;
  font-size: clamp(2.4rem, 7vw, 4.25rem);
  font-weight: 800;
}
.fund-identity {
  white-space: pre-line;
  margin-top: 12px;
  font-size: 1rem;
  font-weight: 500;
}
.tagline {
  max-width: 28em;
  margin-top: 16px;
  font-size: clamp(1.125rem, 2vw, 1.375rem);
  line-height: 1.5;
  text-wrap: pretty;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-top: 28px;
}
.actions .button {
  flex: 1 1 auto;
}

section {
  padding-block: 56px;
}
h2 {
  font-size: clamp(1.7rem, 3.6vw, 2.4rem);
  font-weight: 750;
}
h3 {
  font-size: 1.25rem;
  font-weight: 700;
}
.introduction {
  max-width: 36em;
  margin-top: 12px;
  color: var(--muted);
}
.about-layout {
  display: grid;
  gap: 32px;
}
.bio {
  margin-top: 20px;
  font-size: 1.125rem;
  line-height: 1.75;
  white-space: pre-line;
}
.facts {
  display: grid;
  gap: 20px;
}
.facts li {
  display: flex;
  align-items: center;
  gap: 14px;
  line-height: 1.45;
}
.facts strong {
  display: block;
  font-weight: 600;
}

.plan-list {
  display: grid;
  gap: 20px;
  margin-top: 32px;
}
.plan {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.plan-type {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 700;
}
.plan-text {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 10px;
}
.plan-text p:not(.label) {
  color: var(--muted);
  font-size: 1rem;
}
.plan dl {
  display: grid;
  gap: 6px;
  margin-bottom: 6px;
  font-size: 0.875rem;
}
.plan dl div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}
.plan dt {
  flex: none;
  max-width: 55%;
}
.plan dd {
  font-weight: 600;
  text-align: end;
  text-wrap: balance;
}
.plan-link {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  color: var(--accent);
  font-size: 1rem;
  font-weight: 600;
}

.step-list {
  display: grid;
  gap: 28px;
  margin-top: 32px;
  counter-reset: step;
}
.step-list li::before {
  content: counter(step);
  counter-increment: step;
}
.step-list p {
  margin-top: 6px;
  color: var(--muted);
  font-size: 1rem;
}

.footer {
  padding-block: 40px;
  color: var(--muted);
  font-size: 0.875rem;
}
.footer p {
  max-width: 60em;
  margin-top: 8px;
}
.footer .footer-name {
  color: var(--ink);
  font-size: 1.125rem;
  font-weight: 700;
}
.footer .footer-credit {
  margin-top: 20px;
  font-weight: 600;
}
.contact-bar {
  position: sticky;
  bottom: 0;
  display: flex;
  gap: 12px;
  padding: 10px 20px;
  border-top: 1px solid var(--line);
  background: var(--ground);
}
.contact-bar .button {
  flex: 1;
  min-height: 48px;
  padding-inline: 8px;
}
html {
  scroll-padding-bottom: 80px;
}

@media (min-width: 640px) {
  .actions .button {
    flex: none;
  }
}
@media (min-width: 900px) {
  section {
    padding-block: 88px;
  }
  .section-link {
    display: block;
  }
  .step-list {
    grid-template-columns: repeat(3, 1fr);
    gap: 40px;
    margin-top: 44px;
  }
  .contact-bar {
    display: none;
  }
}
