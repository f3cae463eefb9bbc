import type { FictionalPerson } from '../people/person';
import { Html, html } from './html';
import { STYLE } from './style';
import type { PhoneView } from './view';

// Only a section that changed is replaced, so a selection or a half-typed field elsewhere survives.
const REFRESH = new Html(`<script>
const shown = new Map([...document.querySelectorAll('[data-live]')].map((part) => [part.id, part.innerHTML]));
async function refresh() {
  try {
    const text = await (await fetch(location.href)).text();
    const page = new DOMParser().parseFromString(text, 'text/html');
    for (const part of page.querySelectorAll('[data-live]')) {
      if (shown.get(part.id) === part.innerHTML) continue;
      shown.set(part.id, part.innerHTML);
      document.getElementById(part.id).innerHTML = part.innerHTML;
    }
  } catch {
    // The sandbox is restarting. The next round tries again.
  }
  setTimeout(refresh, 1000);
}
if (shown.size > 0) setTimeout(refresh, 1000);
</script>`);

export function dashed(phone: string): string {
  return `${phone.slice(0, 3)}-${phone.slice(3, 7)}-${phone.slice(7)}`;
}

/** A form's own fields replace its address's query, so the rest goes in hidden ones. */
function keptFields(view: PhoneView, except: string): Html[] {
  return [...new URLSearchParams(view.link(''))]
    .filter(([name]) => name !== except)
    .map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`);
}

export function numberForm(view: PhoneView, typed: string, isWrong: boolean): Html {
  return html`<h2>${view.say('번호로 열기', 'Open a number')}</h2>
    <form class="card" action="/phone">
      ${keptFields(view, 'phone')}
      <label for="phone">${view.say('휴대폰 번호', 'Mobile number')}</label>
      <input
        id="phone"
        name="phone"
        type="tel"
        value="${typed}"
        placeholder="010-0000-0001"
        required
      />
      ${isWrong && html`<p class="problem">${view.say('010으로 시작하는 11자리를 입력해 주세요.', 'Enter 11 digits that start with 010.')}</p>`}
      <button class="quiet">${view.say('열기', 'Open')}</button>
    </form>`;
}

export function peopleList(view: PhoneView, people: readonly FictionalPerson[]): Html {
  const rows = people.map(
    ({ name, birthDate, phone, story }) =>
      html`<li>
        <a href="${view.link('/phone', { phone })}">
          <strong>${name}</strong> <span class="soft">${birthDate} · ${dashed(phone)}</span>
          <p class="soft">${story[view.language]}</p>
        </a>
      </li>`,
  );
  return html`<h2>${view.say('가상 인물', 'Fictional people')}</h2>
    <ul class="card list">
      ${rows}
    </ul>`;
}

export function page(view: PhoneView, body: Html): Html {
  const other = view.language === 'ko' ? 'en' : 'ko';
  return html`<!doctype html>
    <html lang="${view.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${view.say('데모 휴대폰', 'Sandbox phone')}</title>
        ${STYLE}
      </head>
      <body>
        <nav>
          <span class="badge">${view.say('샌드박스 · 데모 데이터', 'Sandbox · demo data')}</span>
          <a lang="${other}" href="${view.link('/phone', { lang: other })}"
            >${view.say('English', '한국어')}</a
          >
        </nav>
        <main>${body}</main>
        ${REFRESH}
      </body>
    </html>`;
}

export function secretPage(view: PhoneView, isWrong: boolean): Html {
  const label = view.say('터미널에 나온 비밀 값', 'The secret that the demo printed');
  const problem = view.say('비밀 값이 맞지 않아요.', 'That is not the secret.');
  const body = html`<h1>${view.say('데모 휴대폰', 'Sandbox phone')}</h1>
    <form class="card" action="/phone">
      ${keptFields(view, 'secret')}
      <label for="secret">${label}</label>
      <input id="secret" name="secret" autocapitalize="none" autocomplete="off" required />
      ${isWrong && html`<p class="problem">${problem}</p>`}
      <button>${view.say('열기', 'Open')}</button>
    </form>`;
  return page(view, body);
}
