.enquiry-layout {
  display: grid;
  gap: 28px;
}
.contact-list {
  display: grid;
  gap: 12px;
  margin-top: 24px;
  font-weight: 600;
}
.contact-list a {
  display: inline-flex;
  align-items: center;
  gap: 14px;
  min-height: 48px;
}
.enquiry-panel {
  display: grid;
  gap: 18px;
  padding: 24px 20px;
  border-radius: var(--radius);
  background: var(--surface);
  color: var(--ink);
}
.field {
  display: grid;
  gap: 6px;
}
.field label {
  font-size: 0.9375rem;
  font-weight: 600;
}
.field > input,
.field > select {
  width: 100%;
  min-height: 52px;
  padding: 8px 14px;
  border: 1.5px solid #7c8798;
  border-radius: min(var(--control-radius), 12px);
  background: var(--surface);
  color: inherit;
  font: inherit;
}
.field > select {
  appearance: none;
  padding-right: 44px;
  /* Two triangles draw the arrow, which the browser would place against the border. */
  background-image:
    linear-gradient(45deg, transparent 50%, currentColor 50%),
    linear-gradient(135deg, currentColor 50%, transparent 50%);
  background-position:
    right 22px center,
    right 16px center;
  background-repeat: no-repeat;
  background-size: 6px 6px;
}
.field > :focus-visible {
  outline-offset: 0;
}
.field > [aria-invalid] {
  border-color: #b91c1c;
}
.field .consent {
  display: flex;
  gap: 12px;
  color: var(--muted);
  font-weight: 400;
  line-height: 1.55;
}
.consent input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--accent);
}
.error {
  display: flex;
  gap: 8px;
  color: #b91c1c;
  font-size: 0.9375rem;
  font-weight: 600;
}
.error .icon {
  margin-top: 0.22em;
}
.confirmation {
  place-content: center;
  justify-items: center;
  gap: 10px;
  min-height: 280px;
  text-align: center;
}
.confirmation .icon {
  color: var(--accent);
  font-size: 3.5rem;
}
@media (min-width: 900px) {
  .enquiry-panel {
    padding: 36px;
  }
}
