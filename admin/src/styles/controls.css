.button {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 38px;
  padding: 4px 14px;
  border: 1px solid var(--fill, var(--border));
  border-radius: 8px;
  background: var(--fill, var(--card));
  color: var(--text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.button:hover {
  border-color: var(--muted);
  text-decoration: none;
}
.button:active {
  filter: brightness(0.85);
}
.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}
.button[aria-busy='true'] {
  cursor: progress;
}
.button[aria-busy='true']::before {
  content: '';
  width: 12px;
  height: 12px;
  border: 2px solid;
  border-top-color: transparent;
  border-radius: 50%;
}
.button-primary {
  --fill: var(--primary);
}
.button-success {
  --fill: var(--success);
}
.button-danger {
  --fill: var(--danger);
}

.choice input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  appearance: none;
  cursor: inherit;
}
.choice:has(:checked) {
  border-color: var(--info-text);
  background: var(--sidebar);
  color: var(--info-text);
}

.options {
  display: grid;
  gap: 6px;
}
.options .choice {
  justify-content: space-between;
  font-weight: 500;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
.field > :is(label, span) {
  font-weight: 600;
}
.field > small:empty {
  display: none;
}
.field > [role='alert'] {
  color: var(--danger-text);
}

.field > :is(input, textarea),
select {
  padding: 8px 14px;
  border: 1px solid var(--strong-border);
  border-radius: 12px;
  background: var(--canvas);
  color: inherit;
  font: inherit;
}

select {
  max-width: 240px;
}
.field > textarea {
  min-height: 88px;
  resize: vertical;
}
.field > [aria-invalid='true'] {
  border-color: var(--danger-text);
}

.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(120px, 1fr));
  gap: 8px;
}

.photo {
  display: block;
  width: 100%;
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: 8px;
  background: var(--sidebar);
  cursor: zoom-in;
}

.photo img {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
  object-fit: contain;
}

dialog .viewer {
  width: 100%;
  height: calc(100vh - 220px);
  border-radius: 8px;
  background: var(--sidebar);
  cursor: grab;
}
.viewer img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}

@media (pointer: coarse) {
  .button {
    min-height: 44px;
  }
}
