import {compile} from 'handlebars';

export interface MailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  steps?: string[];
  action?: {label: string; url: string};
  footnote: string;
}

/** Tables and inline styles, because mail clients support little else. Handlebars escapes each value. */
export const renderMailHtml = compile<MailContent>(`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>{{subject}}</title></head>
<body style="margin:0;padding:24px 12px;background:#eef2f9;font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:520px">
  <tr><td style="padding:20px 32px;background:#12182e;border-radius:20px 20px 0 0;color:#ffffff;font-size:20px;font-weight:700">Afterstay</td></tr>
  <tr><td style="padding:32px;background:#ffffff;border-radius:0 0 20px 20px;color:#3a455e;font-size:16px;line-height:24px;word-break:break-word">
    <h1 style="margin:0 0 16px;color:#12182e;font-size:24px;line-height:30px">{{heading}}</h1>
    {{#each paragraphs}}<p style="margin:0 0 16px">{{this}}</p>{{/each}}
    {{#if steps}}<ol style="margin:0 0 16px;padding-left:24px">{{#each steps}}<li style="margin-bottom:8px">{{this}}</li>{{/each}}</ol>{{/if}}
    {{#with action}}<p style="margin:24px 0"><a href="{{url}}" style="display:inline-block;padding:14px 28px;background:#2f74cc;border-radius:14px;color:#ffffff;font-weight:600;text-decoration:none">{{label}}</a></p>{{/with}}
    <p style="margin:0;padding-top:16px;border-top:1px solid #e1e7f2;color:#5a6680;font-size:14px;line-height:20px">{{footnote}}</p>
  </td></tr>
</table>
</body>
</html>`);

export function renderMailText({
  heading,
  paragraphs,
  steps = [],
  action,
  footnote,
}: MailContent): string {
  const numberedSteps = steps.map((step, index) => `${index + 1}. ${step}`);
  const actionLines = action ? [`${action.label}:\n${action.url}`] : [];
  return [
    heading,
    ...paragraphs,
    ...numberedSteps,
    ...actionLines,
    footnote,
  ].join('\n\n');
}
