import { seoulTime } from '@csf/contract/time/seoul';
import type { World } from '../core/world';
import type { Person } from '../people/person';
import { html, type Html } from '../phone/html';
import type { PhoneView } from '../phone/view';
import { fileKind, TEST_PASSWORD, type FileKind } from './files';
import { requestsOf, statusOf, type SignRequest } from './requests';

const OUTCOMES = {
  approved: { ko: '승인했어요. 앱으로 돌아가 주세요.', en: 'Approved. Go back to the app.' },
  declined: { ko: '거절했거나 취소됐어요.', en: 'Declined or cancelled.' },
  expired: { ko: '인증 시간이 지났어요.', en: 'The time ran out.' },
};

const FILE_NAMES: Record<FileKind, { ko: string; en: string }> = {
  valid: { ko: '내 인증서 받기', en: 'Download my certificate' },
  expired: { ko: '만료된 인증서', en: 'An expired one' },
  revoked: { ko: '폐기된 인증서', en: 'A revoked one' },
  someone_else: { ko: '동명이인의 인증서', en: "A namesake's" },
};

function requestCard(world: World, request: SignRequest, view: PhoneView): Html {
  const status = statusOf(world, request);
  if (status !== 'pending') {
    return html`<div class="card">
      <h3>${request.title}</h3>
      <p class="soft">${OUTCOMES[status][view.language]}</p>
    </div>`;
  }
  const until = seoulTime(new Date(request.expiresAt));
  const titles = new Set(request.consents.map((consent) => consent.title));
  return html`<form class="card urgent" method="post" action="${view.link('/phone/answers')}">
    <h3>${request.title}</h3>
    ${[...titles].map((title) => html`<p>${title}</p>`)}
    <p class="soft">${view.say(`${until}까지 승인해 주세요`, `Answer by ${until}, Seoul time`)}</p>
    <input type="hidden" name="request" value="${request.certTxId}" />
    <div class="row">
      <button class="quiet" name="answer" value="declined">${view.say('거절', 'Decline')}</button>
      <button name="answer" value="approved">${view.say('승인', 'Approve')}</button>
    </div>
  </form>`;
}

/** Every request that waits for an answer, and the newest one however it ended. */
export function requestsSection(world: World, person: Person, view: PhoneView): Html | null {
  const cards = requestsOf(world, person)
    .filter((request, index) => index === 0 || statusOf(world, request) === 'pending')
    .map((request) => requestCard(world, request, view));
  if (cards.length === 0) return null;
  return html`<h2>${view.say('인증서 앱', 'Certificate app')}</h2>
    ${cards}`;
}

export function filesSection(_world: World, _person: Person, view: PhoneView): Html {
  const links = fileKind.options.map(
    (kind) =>
      html`<li>
        <a href="${view.link('/phone/certificate', { kind })}" download
          >${FILE_NAMES[kind][view.language]}</a
        >
      </li>`,
  );
  return html`<h2>${view.say('테스트용 인증서 파일', 'Test certificate files')}</h2>
    <details class="card">
      <summary>${view.say('.pfx 파일 받기', 'Get a .pfx file')}</summary>
      <p class="soft">${view.say('비밀번호', 'Password')}: <code>${TEST_PASSWORD}</code></p>
      <ul class="list">
        ${links}
      </ul>
    </details>`;
}
