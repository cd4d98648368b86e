:root {
  --canvas: #0f172a;
  --sidebar: #020617;
  --card: #1e293b;
  --border: #334155;
  --strong-border: #64748b;
  --text: #f8fafc;
  --muted: #a3b1c6;
  --primary: #2563eb;
  --success: #047857;
  --danger: #b91c1c;
  --info-text: #7db7fb;
  --success-text: #34d399;
  --warning-text: #fbbf24;
  --danger-text: #fca5a5;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--canvas);
  color: var(--text);
  font:
    500 14px/1.65 'Cairo Variable',
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}

h1 {
  font-size: 24px;
  font-weight: 700;
}
h2 {
  font-size: 18px;
  font-weight: 700;
}
h3 {
  font-size: 14px;
  font-weight: 700;
}
h1,
bdi {
  overflow-wrap: anywhere;
}
p {
  white-space: pre-line;
}
small {
  color: var(--muted);
  font-size: 13px;
}
a {
  color: var(--info-text);
  font-weight: 600;
  text-decoration: none;
}
a:hover {
  text-decoration: underline;
}
ol,
ul {
  padding: 0;
  list-style: none;
}

code {
  font:
    600 13px/1.8 ui-monospace,
    monospace;
  user-select: all;
}

kbd {
  padding: 0 6px;
  border: 1px solid;
  border-radius: 5px;
  font:
    600 11px/18px ui-monospace,
    monospace;
}

:focus-visible {
  outline: 2px solid var(--info-text);
  outline-offset: 2px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}
.lines {
  display: inline-flex;
  flex-direction: column;
  align-items: start;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.spread {
  justify-content: space-between;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  align-items: start;
  gap: 16px;
}

:is(.columns, .photos):empty {
  display: none;
}

.tone-neutral {
  --tone: var(--muted);
}
.tone-info {
  --tone: var(--info-text);
}
.tone-success {
  --tone: var(--success-text);
}
.tone-warning {
  --tone: var(--warning-text);
}
.tone-danger {
  --tone: var(--danger-text);
}
