.card {
  padding: 16px 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  color: inherit;
}

.badge,
.callout {
  border: 1px solid color-mix(in srgb, var(--tone) 35%, transparent);
  background: color-mix(in srgb, var(--tone) 12%, var(--canvas));
  color: var(--tone);
  font-weight: 600;
}

.badge {
  display: inline-block;
  padding: 1px 10px;
  border-radius: 999px;
  box-shadow: 0 0 10px color-mix(in srgb, var(--tone) 18%, transparent);
  font-size: 12px;
  white-space: nowrap;
}

.callout {
  padding: 10px 16px;
  border-radius: 12px;
  overflow-wrap: anywhere;
}

.fact {
  display: grid;
  grid-template-columns: minmax(110px, 1fr) 2fr;
  gap: 12px;
}
.fact dt {
  color: var(--muted);
}
.fact dd {
  min-width: 0;
}

.table {
  overflow-x: auto;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}
.table table {
  width: 100%;
  border-collapse: collapse;
}
.table :is(th, td) {
  padding: 8px 14px;
  text-align: start;
}
.table th {
  background: var(--sidebar);
  color: var(--muted);
  font-size: 12px;
  text-transform: uppercase;
}
.table td {
  border-top: 1px solid var(--border);
}
.table td:has(bdi) {
  min-width: 150px;
}
.table tbody tr:hover {
  background: color-mix(in srgb, var(--canvas) 40%, transparent);
}
.table .actions {
  display: flex;
  gap: 8px;
  white-space: nowrap;
}

/* Each row becomes a card, so that its buttons are never scrolled out of sight. */
@media (max-width: 780px) {
  .table thead {
    display: none;
  }
  .table tr {
    display: block;
    padding-block: 8px;
  }
  .table tr + tr {
    border-top: 1px solid var(--border);
  }
  .table td {
    display: grid;
    grid-template-columns: 96px minmax(0, 1fr);
    place-items: baseline start;
    gap: 12px;
    padding-block: 3px;
    border: 0;
    overflow-wrap: anywhere;
  }
  .table td::before {
    content: attr(data-heading);
    color: var(--muted);
  }
  .table td:empty {
    display: none;
  }
}

.empty {
  padding: 28px 16px;
  border: 1px dashed var(--border);
  border-radius: 12px;
  color: var(--muted);
  text-align: center;
}
.skeleton {
  min-height: 140px;
  border-radius: 12px;
  background: var(--border);
  opacity: 0.5;
}

dialog.card {
  width: 500px;
  margin: auto;
  border-color: var(--strong-border);
  white-space: normal;
}
dialog.wide {
  width: 1100px;
}
dialog::backdrop {
  background: color-mix(in srgb, var(--sidebar) 80%, transparent);
}
dialog h2 {
  min-height: 34px;
  padding-inline-end: 48px;
}
dialog .close {
  position: absolute;
  inset-block-start: 12px;
  inset-inline-end: 20px;
}

.toast {
  position: fixed;
  inset-block-end: 20px;
  inset-inline-end: 24px;
  max-width: 440px;
  pointer-events: none;
}

@media (prefers-reduced-motion: no-preference) {
  .skeleton {
    animation: pulse 0.9s infinite alternate;
  }
  .button[aria-busy='true']::before {
    animation: spin 0.8s linear infinite;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@keyframes pulse {
  to {
    opacity: 0.2;
  }
}
