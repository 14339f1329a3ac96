.caller-card {
  position: fixed;
  inset: 10px 10px auto;
  z-index: 10000;
}
.caller-card button {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 16px;
  border: 0;
  border-radius: 21px;
  box-shadow:
    0 0 0 1px #8fa6c455,
    0 10px 32px #07101b66;
  font:
    14px/19px Roboto,
    system-ui,
    sans-serif;
  text-align: left;
  cursor: pointer;
}
.caller-card .initials,
.caller-card .mark {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 50%;
  aspect-ratio: 1;
}
.caller-card .initials {
  width: 52px;
  font-size: 18px;
  font-weight: 700;
}
.caller-card .mark {
  width: 40px;
  background: #fff;
}
.caller-card .words {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.caller-card strong {
  font-size: 18px;
  line-height: 25px;
}
