import { inLondon } from '@rowan/core/calendar';
import { formatKitId } from '@rowan/core/kits/kit-id';
import { getMarker } from '@rowan/core/markers/catalogue';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { Mail } from '../fakes/mailbox';
import { type PaymentSwitches, paymentSwitchesSchema } from '../fakes/payment-behaviour';
import { KIT_MOVES, type KitOutside } from './kit-moves';
import type { WorldView } from './view';

const CLOCK_STEPS = {
  '1 hour': 1,
  '30 hours': 30,
  '1 week': 7 * 24,
  '1 month': 31 * 24,
  '1 year': 365 * 24,
};

interface ActionProps {
  path: string;
  body: object;
  isOn?: boolean;
  children: ReactNode;
}

/** `page.js` posts the body to the path. */
function Action({ path, body, isOn, children }: ActionProps): ReactNode {
  return (
    <button data-path={path} data-body={JSON.stringify(body)} aria-pressed={isOn}>
      {children}
    </button>
  );
}

function KitCard({ kit }: { kit: KitOutside }): ReactNode {
  return (
    <article aria-label={`Kit ${formatKitId(kit.id)}`}>
      <h3>
        <code>{formatKitId(kit.id)}</code> <mark>{kit.status.replace('_gp', ' GP')}</mark>
      </h3>
      <small>
        {kit.email} · {kit.collection} ·{' '}
        {kit.markerCodes.map((code) => getMarker(code).shortName).join(', ')}
      </small>
      <p>
        {KIT_MOVES.filter((move) => move.isOffered(kit)).map(({ label }) => (
          <Action key={label} path="/dev/world/kits" body={{ kitId: kit.id, move: label }}>
            {label}
          </Action>
        ))}
        {kit.status === 'awaiting_gp' && (
          <a href="/console/" target="console">
            Release it as gp@example.com
          </a>
        )}
      </p>
    </article>
  );
}

function MailCard({ mail: { to, subject, text } }: { mail: Mail }): ReactNode {
  const code = subject.includes('code') && /\b\d{6}\b/.exec(text)?.[0];
  return (
    <article aria-label={`Mail to ${to}`}>
      <h3>
        {subject} {code && <code>{code}</code>}
      </h3>
      <small>To {to}</small>
      <pre>{text}</pre>
    </article>
  );
}

function PaymentSwitch({
  title,
  name,
  payments,
}: {
  title: string;
  name: keyof PaymentSwitches;
  payments: PaymentSwitches;
}): ReactNode {
  return (
    <article aria-label={title}>
      <h3>{title}</h3>
      <p>
        {paymentSwitchesSchema.shape[name].options.map((how) => (
          <Action
            key={how}
            path="/dev/payments"
            body={{ [name]: how }}
            isOn={payments[name] === how}
          >
            {how}
          </Action>
        ))}
      </p>
    </article>
  );
}

function Board({ now, kits, mail, authenticators, payments }: WorldView): ReactNode {
  return (
    <>
      <section>
        <h2>Kits</h2>
        {kits.length === 0 && <small>Order a test in the app and its kit appears here.</small>}
        {kits.map((kit) => (
          <KitCard key={kit.id} kit={kit} />
        ))}
      </section>
      <section>
        <h2>Mail and codes</h2>
        {authenticators.map(({ email, code }) => (
          <article key={email} aria-label={`Authenticator of ${email}`}>
            <h3>
              Authenticator app <code>{code}</code>
            </h3>
            <small>{email}</small>
          </article>
        ))}
        {mail.length === 0 && <small>Ask for a sign-in code and it appears here.</small>}
        {mail.map((message, index) => (
          <MailCard key={index} mail={message} />
        ))}
      </section>
      <section>
        <h2>Clock</h2>
        <article aria-label="Clock">
          <h3>{format(inLondon(now), 'EEE d MMM yyyy, HH:mm')}</h3>
          <small>London time. It moves a day at a time, running the jobs of each.</small>
          <p>
            {Object.entries(CLOCK_STEPS).map(([label, hours]) => (
              <Action key={label} path="/dev/world/clock" body={{ hours }}>
                + {label}
              </Action>
            ))}
          </p>
        </article>
        <h2>Payments</h2>
        <PaymentSwitch title="At checkout" name="wallet" payments={payments} />
        <PaymentSwitch title="Renewals and refunds" name="renewals" payments={payments} />
      </section>
    </>
  );
}

export function renderBoard(view: WorldView): string {
  return renderToStaticMarkup(<Board {...view} />);
}
