import { readFileSync } from 'node:fs';
import express from 'express';
import { markup } from '../../../server/src/platform/http/page.js';

const STYLE = readFileSync(new URL('style.css', import.meta.url));

export const yen = (amount) => `¥${Number(amount).toLocaleString('en')}`;

export const dayFromToday = (days) =>
  new Date(Date.now() + days * 86_400_000).toLocaleDateString('en-GB', { day: 'numeric', month: 'short' });

export const row = ({ href, title, note, value }) => {
  const content = markup`<span><b>${title}</b><small>${note}</small></span><span>${value}</span>`;
  return href ? markup`<a class="row" href="${href}">${content}</a>` : markup`<div class="row">${content}</div>`;
};

/** A router whose handlers answer with `res.page(title, body)`, in the app's own name and colour. */
export function sampleApp(name, colour) {
  const router = express.Router();
  router.get('/style.css', (_req, res) => res.type('css').send(STYLE));
  return router.use((req, res, next) => {
    res.page = (title, body, { bare } = {}) =>
      res.send(
        String(markup`<!doctype html>
<html lang="en" style="--brand: ${colour}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title><link rel="stylesheet" href="/style.css"></head>
<body>${!bare && markup`<header><a href="/">${name}</a><span>${req.person.displayName}</span></header>`}
<main>${!bare && markup`<h1>${title}</h1>`}${body}</main></body>
</html>`),
      );
    next();
  });
}
