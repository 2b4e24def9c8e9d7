.workbench {
  --desk: #e4eaea;
  --card: #fff;
  --line: #d0d0d0;
  --ink: #000;
  --soft: #5c6363;
  --alarm: #c21f1f;
  color-scheme: light dark;
  position: fixed;
  inset: 0;
  display: flex;
  justify-content: center;
  gap: 28px;
  padding-left: 24px;
  background: var(--desk);
}
@media (prefers-color-scheme: dark) {
  .workbench {
    --desk: #202525;
    --card: #151818;
    --line: #3d4242;
    --ink: #f7f7f7;
    --soft: #a0a0a0;
    --alarm: #ff7373;
  }
}

.phone {
  box-sizing: content-box;
  flex: none;
  align-self: center;
  display: flex;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #060707;
  border-radius: 36px;
  box-shadow: 0 12px 36px #0003;
  /* Keeps the drawer, sheets and toasts inside the frame. */
  contain: strict;
  will-change: transform;
}

.panel {
  /* A layer of its own, so that the app never waits for it to be painted. */
  contain: strict;
  will-change: transform;
  flex: 1;
  max-width: 860px;
  overflow-y: auto;
  display: flex;
  flex-wrap: wrap;
  align-content: safe center;
  gap: 12px;
  padding: 16px 24px 16px 0;
  color: var(--ink);
  font:
    14px/1.3 Inter_400Regular,
    sans-serif;
}
.panel header {
  width: 100%;
}
.panel h1,
.panel h2,
.panel p {
  margin: 0;
}
.panel h1 {
  font:
    21px/1.4 Inter_600SemiBold,
    sans-serif;
}
.panel h2 {
  display: flex;
  justify-content: space-between;
  font:
    16px Inter_600SemiBold,
    sans-serif;
}
.panel header p,
.panel h2 small,
.panel .label {
  color: var(--soft);
  font:
    13px/1.3 Inter_400Regular,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

.column {
  flex: 1 1 320px;
  min-width: 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.group {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 14px;
  border-radius: 12px;
  background: var(--card);
}
.field {
  display: grid;
  gap: 4px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.row > button {
  flex: 1 1 28%;
  white-space: nowrap;
}
.glyph {
  font: 20px/1 material-community;
}
.problem {
  color: var(--alarm);
}

:where(.group) button,
.file {
  box-sizing: border-box;
  min-height: 34px;
  padding: 0 10px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: none;
  color: inherit;
  cursor: pointer;
  font:
    13px Inter_500Medium,
    sans-serif;
}
:where(.group) button:hover,
.file:hover,
.file:focus-within {
  border-color: #03a093;
}
:where(.group) button:active,
:where(.group) button:disabled {
  opacity: 0.6;
}
.group [aria-pressed='true'],
.file[data-chosen='true'] {
  border-color: var(--ink);
  background: var(--ink);
  color: var(--card);
}

.file {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  border-style: dashed;
  overflow-wrap: anywhere;
}
.file input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

.pedals {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
}
.pedals button {
  display: grid;
  justify-items: center;
  gap: 2px;
  padding: 8px 0;
  touch-action: none;
  user-select: none;
}
.pedals .danger {
  color: var(--alarm);
}
.pedals kbd {
  min-width: 18px;
  border: 1px solid var(--line);
  border-radius: 4px;
  font:
    11px/16px Inter_400Regular,
    sans-serif;
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  cursor: pointer;
}
.switch input {
  appearance: none;
  width: 42px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  cursor: pointer;
  background: radial-gradient(circle, var(--card) 9.5px, transparent 10.5px) 0 / 24px no-repeat var(--line);
  transition: background-position 0.15s;
}
.switch input:checked {
  background-position: 100%;
  background-color: var(--ink);
}

.fold {
  display: none;
}

@media (max-width: 859px) {
  .workbench {
    padding: 0;
  }
  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  .panel {
    position: absolute;
    inset: 0;
    max-width: none;
    padding: 12px;
    background: var(--desk);
  }
  .workbench[data-unfolded='false'] .panel {
    display: none;
  }
  .fold {
    display: block;
    position: absolute;
    top: 0;
    right: 52px;
    width: 36px;
    height: 20px;
    padding: 0;
    border: 0;
    border-radius: 0 0 8px 8px;
    background: var(--ink);
    color: var(--card);
    opacity: 0.6;
    cursor: pointer;
  }
  .fold .glyph {
    font-size: 13px;
  }
}
