.brand {
  color: var(--info-text);
  font-size: 22px;
  font-weight: 700;
  text-shadow: 0 0 20px var(--primary);
}
.sign-in {
  width: min(400px, 92vw);
  margin: 14vh auto;
  padding: 32px;
}

.shell {
  display: grid;
  grid-template-columns: 260px minmax(0, 1fr);
  min-height: 100vh;
}
.shell main {
  gap: 16px;
  padding: 20px 24px 40px;
}
.alerts {
  position: sticky;
  top: 8px;
  z-index: 1;
}
.alerts:empty {
  display: none;
}

.alerts [role='alert'] {
  background: var(--danger);
  color: var(--text);
  font-size: 16px;
}

/* An SOS must be seen from inside a dialog too. */
.shell:has(.alerts [role='alert']) dialog::backdrop {
  opacity: 0.45;
}

.sidebar {
  position: sticky;
  top: 0;
  height: 100vh;
  padding: 20px;
  overflow-y: auto;
  border-inline-end: 1px solid var(--border);
  background: var(--sidebar);
}
.sidebar nav {
  flex: 1;
}

.menu-item {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  width: 100%;
  margin-bottom: 4px;
  padding: 8px 14px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: none;
  color: var(--muted);
  font: inherit;
  font-weight: 600;
  text-align: start;
  cursor: pointer;
}
.menu-item:hover {
  border-color: var(--border);
  color: var(--text);
  text-decoration: none;
}
.menu-item:is([aria-current='page'], [aria-current='true']) {
  border-color: var(--border);
  background: var(--card);
  color: var(--info-text);
}

.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(190px, 1fr));
  gap: 16px;
}
.figure {
  display: flex;
  flex-direction: column;
  background: linear-gradient(135deg, var(--card), var(--canvas));
}
.figure strong {
  font-size: 30px;
  font-weight: 700;
}
a.figure:hover {
  border-color: var(--info-text);
  text-decoration: none;
}
.amounts strong {
  font-size: 22px;
}
.narrow {
  max-width: 560px;
}
.chart {
  position: relative;
  height: 340px;
}

.review {
  display: grid;
  grid-template-columns: 190px minmax(0, 1fr);
  align-items: start;
  gap: 12px;
}
.review > nav {
  max-height: calc(100vh - 110px);
  padding: 4px;
  overflow-y: auto;
}
.documents {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(210px, 30%), 1fr));
  gap: 10px;
}
.document {
  gap: 8px;
  padding: 8px;
  border: 2px solid var(--border);
  border-radius: 12px;
}
.document[aria-current='true'] {
  border-color: var(--info-text);
}
.document > .row > .button {
  flex: 1;
  padding-inline: 6px;
}

.map {
  border-radius: 12px;
  background: var(--sidebar);
  fill: none;
}
.map .land {
  fill: var(--canvas);
}
.map :is(.borders, .roads, .rivers) {
  stroke: var(--border);
}
.map .route {
  stroke: var(--info-text);
  stroke-width: 3;
}
.map text {
  fill: var(--text);
  font-size: 12px;
  text-anchor: middle;
  dominant-baseline: middle;
}
.map circle {
  fill: var(--warning-text);
}

.chat {
  max-height: 420px;
  overflow-y: auto;
}
.message {
  align-self: start;
  max-width: 84%;
  padding: 6px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--canvas);
  overflow-wrap: anywhere;
}
.message.provider {
  align-self: end;
  border-color: var(--primary);
}

@media (max-width: 1200px) {
  .shell {
    grid-template-columns: 224px minmax(0, 1fr);
  }
  .figures {
    grid-template-columns: repeat(2, 1fr);
  }
}

@media (max-width: 900px) {
  .shell,
  .review {
    grid-template-columns: minmax(0, 1fr);
    align-content: start;
  }
  .sidebar {
    position: static;
    flex-flow: row wrap;
    align-items: center;
    height: auto;
    padding-block: 12px 8px;
  }
  .sidebar .brand {
    margin-inline-end: auto;
  }
  .sidebar nav {
    display: flex;
    flex: 100%;
    flex-wrap: wrap;
    order: 1;
  }
  .sidebar .menu-item {
    width: auto;
    padding-inline: 10px;
  }
  .review > nav {
    max-height: 160px;
  }
}
