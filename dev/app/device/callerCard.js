import { Mark } from '@inro/mobile/src/components/Mark.js';
import { createRoot } from 'react-dom/client';
import './callerCard.css';

const SHOWN_MS = 30_000;

const CallerCard = ({ card, onClose }) => (
  <div role="alertdialog" aria-label="Incoming call" className="caller-card">
    <button title={card.closeLabel} onClick={onClose} style={{ background: card.cardColor, color: card.textColor }}>
      <span className="initials" style={{ background: card.avatarColor, color: card.initialsColor }}>
        {card.initials}
      </span>
      <span className="words">
        <strong>{card.title}</strong>
        <span>{card.subtitle}</span>
        <span style={{ color: card.secondaryColor }}>{card.footnote}</span>
      </span>
      <span className="mark">
        <Mark size={32} />
      </span>
    </button>
  </div>
);

/** Gives `show(card)`, which draws outside the app's own tree, as Android's overlay window does. Null hides it. */
export function showCallerCards() {
  const root = createRoot(document.body.appendChild(document.createElement('div')));
  let timer;
  return function show(card) {
    clearTimeout(timer);
    if (card) timer = setTimeout(show, SHOWN_MS, null);
    root.render(card && <CallerCard card={card} onClose={() => show(null)} />);
  };
}
