:root {
  --notch: 47px;
  --home-bar: 26px;
  color-scheme: light dark;
}
@media (max-height: 667px) and (max-width: 667px) {
  :root {
    --notch: 22px;
    --home-bar: 10px;
  }
}

/* A desktop browser has no notch, so its safe-area variables are given one. */
[style*='safe-area-inset-top'] {
  padding: var(--notch) 0 var(--home-bar) !important;
}
body:has(.phone[data-sideways]) [style*='safe-area-inset-top'] {
  padding: 0 var(--notch) calc(var(--home-bar) - 5px) !important;
}

body {
  margin: 0;
  font-family: Inter-Regular, sans-serif;
}
#root {
  display: grid;
  place-items: center;
  height: 100dvh;
  overflow: hidden;
}

.phone {
  position: absolute;
  width: 100vw;
  height: 100dvh;
  overflow: clip;
}
.app {
  display: flex;
  height: 100%;
  isolation: isolate;
}
.phone[data-sideways] :is(.status-bar, .home-bar) {
  display: none;
}

@media (orientation: portrait) {
  .phone[data-sideways] {
    width: 100dvh;
    height: 100vw;
    rotate: 90deg;
  }
}

@media (min-width: 600px) and (min-height: 600px) {
  body {
    background: #dde1e9;
  }
  .phone {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 44px;
    box-shadow: 0 0 0 8px #111827;
  }
  .phone[data-sideways] {
    width: min(844px, 100vw - 32px);
    height: 390px;
    rotate: none;
  }
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 5px;
  height: var(--notch);
  padding: 0 30px;
  color: white;
  font: 16px Inter-SemiBold;
  mix-blend-mode: difference;
  pointer-events: none;
  i {
    flex: 1;
  }
}

/* A sheet's grey backdrop is its own negative. */
.phone:has([aria-modal]) .status-bar {
  mix-blend-mode: normal;
}

.home-bar {
  position: absolute;
  inset: auto 0 0;
  width: 134px;
  height: 21px;
  margin: auto;
  padding: 8px 0;
  border: 0;
  border-radius: 3px / 11px;
  background: white content-box;
  mix-blend-mode: difference;
  cursor: pointer;
  @media (max-height: 667px) {
    bottom: -6px;
  }
}

.lock-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 20px;
  padding: 80px 12px 48px;
  background: linear-gradient(#22385f, #0a101c);
  color: white;
  text-align: center;
  time {
    font: 72px Inter-SemiBold;
  }
  button {
    border: 0;
    font: inherit;
    cursor: pointer;
  }
}

.tray {
  flex: 1;
  overflow: auto;
  button {
    display: flex;
    align-items: center;
    gap: 12px;
    width: 100%;
    margin-bottom: 8px;
    padding: 14px;
    border-radius: 20px;
    background: #eef1f6;
    color: #111827;
    font-size: 14px;
    text-align: left;
  }
  strong {
    display: block;
    font: 15px Inter-SemiBold;
  }
  img {
    width: 38px;
  }
}

.app-icon {
  display: grid;
  gap: 8px;
  justify-items: center;
  background: none;
  color: white;
  img {
    width: 60px;
  }
}

.other-app {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 14px;
  padding: 96px 24px 48px;
  background: #1c1f26;
  color: white;
  overflow: auto;
  overflow-wrap: anywhere;
  h2,
  p {
    margin: 0;
    white-space: pre-wrap;
  }
  h2 {
    font: 30px Inter-Bold;
  }
  p {
    padding: 16px;
    border-radius: 16px;
    background: #2e333d;
    line-height: 1.5;
  }
  small,
  code {
    color: #b4c0d6;
  }
  button {
    margin-top: auto;
    padding: 16px;
    border: 0;
    border-radius: 14px;
    background: white;
    color: #111827;
    font: 16px Inter-SemiBold;
    cursor: pointer;
  }
}
