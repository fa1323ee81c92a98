import {createHash} from 'node:crypto';
import {compile} from 'handlebars';

export interface LandingPage {
  heading: string;
  explanation: string;
  /** The afterstay:// address that the page opens. */
  appUrl: string;
  /** A link code, shown so that the host can type it instead. */
  code?: string;
}

const STYLE = `
*{box-sizing:border-box}
body{margin:0;min-height:100vh;display:grid;place-items:center;padding:24px 16px;color:#fff;text-align:center;
font:16px/1.5 Inter,-apple-system,'Segoe UI',Roboto,sans-serif;
background:radial-gradient(circle at 100% 0,rgba(90,140,220,.34),transparent 60%),linear-gradient(160deg,#1a2440,#12182e 45%,#0a0e1a)}
main{width:100%;max-width:400px}
header{display:flex;gap:12px;align-items:center;justify-content:center;margin-bottom:24px;font-size:22px;font-weight:700}
section{padding:32px 24px;border:1px solid rgba(255,255,255,.13);border-radius:20px;background:rgba(255,255,255,.07)}
h1{margin:0 0 8px;font-size:26px;line-height:1.2}
p{margin:0;color:#b8c3d9}
code{display:block;margin-top:24px;font:700 26px/1.2 ui-monospace,Menlo,monospace;letter-spacing:4px;overflow-wrap:anywhere}
a{display:block;margin-top:24px;padding:14px;border-radius:14px;background:#2f74cc;color:#fff;font-weight:600;text-decoration:none}
a:active{background:#275fa8}
a:focus-visible{outline:3px solid #fff;outline-offset:3px}
footer{margin:24px 16px 0;color:#b8c3d9;font-size:14px}`;

/** The page's address can hold a sign-in token, so it loads nothing and sends no referrer. */
export const LANDING_PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
  'content-security-policy': `default-src 'none'; frame-ancestors 'none'; style-src 'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`,
};

/** Handlebars escapes each value. The button serves browsers that open an app only after a tap. */
export const renderLandingPage = compile<LandingPage>(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="theme-color" content="#1a2440">
<meta http-equiv="refresh" content="0; url={{appUrl}}">
<title>{{heading}} · Afterstay</title>
<style>${STYLE}</style>
</head>
<body>
<main>
<header>
<svg width="40" height="40" viewBox="0 0 64 64" aria-hidden="true"><linearGradient id="logo" x2="1" y2="1"><stop stop-color="#4a90e2"/><stop offset="1" stop-color="#7b68ee"/></linearGradient><rect width="64" height="64" rx="18" fill="url(#logo)"/><path d="M31 15.03A17 17 0 1 0 46.6 40.7A17 17 0 0 1 31 15.03Z" fill="#fff"/></svg>
Afterstay
</header>
<section>
<h1>{{heading}}</h1>
<p>{{explanation}}</p>
{{#if code}}<code>{{code}}</code>{{/if}}
<a href="{{appUrl}}">Open Afterstay</a>
</section>
<footer>Nothing happens? Open this link on the phone that has the Afterstay app.</footer>
</main>
</body>
</html>`);
