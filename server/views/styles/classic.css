/* A brand-coloured banner with a round portrait, then white cards. */
.hero,
.enquiry {
  background: linear-gradient(135deg, var(--deep), var(--brand));
  color: #fff;
}
.hero {
  --accent: #fff;
  --on-accent: var(--deep);
  overflow: hidden;
  padding-block: 48px 36px;
  text-align: center;
}
.hero-text {
  position: relative;
}
.portrait {
  justify-self: center;
  width: 190px;
  height: 190px;
  border-radius: 50%;
  box-shadow:
    0 0 0 6px #fff,
    0 0 0 26px #ffffff14,
    0 0 0 64px #ffffff0a;
}
.role,
.tagline {
  color: var(--pale);
}
.tagline {
  margin-inline: auto;
}
.actions {
  justify-content: center;
}

.facts {
  padding: 24px;
  border: 1px solid var(--line);
  border-radius: var(--radius);
}
.plans,
.footer {
  background: var(--tint);
}
.plan-list {
  grid-template-columns: repeat(auto-fill, minmax(min(300px, 100%), 1fr));
}
.plan {
  padding: 24px 24px 12px;
  border: 1px solid var(--line);
  border-radius: var(--radius);
  background: var(--surface);
  box-shadow: 0 8px 24px -16px #0f172a33;
}
.plan dl {
  padding-top: 14px;
  border-top: 1px solid var(--line);
}

.step-list li {
  position: relative;
  padding-left: 60px;
}
.step-list li::before {
  position: absolute;
  left: 0;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--brand);
  color: #fff;
  font-weight: 700;
}
.enquiry .introduction {
  color: var(--pale);
}
.contact-list {
  --accent: #fff;
  --badge: #ffffff24;
}
.enquiry-panel {
  box-shadow: 0 24px 48px -24px #0008;
}

@media (min-width: 900px) {
  .hero {
    padding-block: 96px;
    text-align: start;
  }
  .hero-layout {
    grid-template-columns: 1fr auto;
    align-items: center;
    gap: 80px;
  }
  .portrait {
    order: 1;
    width: 360px;
    height: 360px;
    margin-right: 32px;
    box-shadow:
      0 0 0 8px #fff,
      0 0 0 44px #ffffff14,
      0 0 0 110px #ffffff0a;
  }
  .initial {
    font-size: 10rem;
  }
  .tagline {
    margin-inline: 0;
  }
  .actions {
    justify-content: start;
  }
  .about-layout {
    grid-template-columns: 1fr 360px;
    align-items: center;
    gap: 80px;
  }
  .enquiry-layout {
    grid-template-columns: 1fr 500px;
    align-items: center;
    gap: 80px;
  }
}
