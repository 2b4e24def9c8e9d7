.head-unit {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 8px 10px 10px;
  border: 6px solid #33393b;
  border-radius: 16px;
  background: #07090a;
  color: #fff;
}
.head-unit.off {
  justify-items: center;
  padding: 34px 10px;
  color: #a0a0a0;
  text-align: center;
}
.head-unit.off .glyph {
  font-size: 40px;
}
.head-unit button {
  padding: 0;
  border: 0;
  text-align: start;
}

.head-unit .tabs {
  display: flex;
  gap: 18px;
}
.head-unit .tabs button {
  border-bottom: 2px solid transparent;
  border-radius: 0;
  color: #a0a0a0;
  font-size: 15px;
}
.head-unit .tabs [aria-selected='true'] {
  border-color: #3fe9db;
  color: #fff;
}

.head-unit .items {
  height: 186px;
  overflow-y: auto;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px 8px;
}
.head-unit .items button,
.now-playing {
  display: flex;
  align-items: center;
  gap: 8px;
}
.head-unit .items p {
  margin-top: 72px;
  color: #a0a0a0;
  text-align: center;
}
.head-unit .items.grid {
  grid-template-columns: repeat(3, minmax(0, 1fr));
}
.head-unit .items.grid button {
  flex-direction: column;
  align-items: stretch;
  gap: 3px;
}
.head-unit .items.grid .cover {
  width: auto;
  height: 54px;
}
.head-unit [aria-current='true'] b {
  color: #3fe9db;
}

.head-unit .cover {
  position: relative;
  flex: none;
  width: 44px;
  height: 44px;
  border-radius: 6px;
  overflow: hidden;
}
.head-unit .words {
  flex: 1;
  min-width: 0;
}
.head-unit b {
  display: block;
  overflow: hidden;
  font:
    13px/16px Inter_600SemiBold,
    sans-serif;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.head-unit small {
  display: block;
  color: #b5b9b9;
  font-size: 12px;
  line-height: 15px;
}

.now-playing {
  padding: 6px;
  border-radius: 10px;
  background: #1c2224;
}
.head-unit .now-playing button,
.head-unit form button {
  flex: none;
  width: 36px;
  height: 36px;
  border-radius: 18px;
  text-align: center;
}
.now-playing .glyph {
  font-size: 24px;
}
.head-unit .now-playing .toggle {
  background: #3fe9db;
  color: #00201d;
}

.head-unit form {
  display: flex;
  border-radius: 18px;
  background: #1c2224;
}
.head-unit input {
  flex: 1;
  min-width: 0;
  padding: 0 14px;
  border: 0;
  border-radius: 18px;
  background: none;
  color: inherit;
  font: inherit;
}
.head-unit input::placeholder {
  color: #a0a0a0;
}
.head-unit [role='status'] {
  color: #ffd699;
}
