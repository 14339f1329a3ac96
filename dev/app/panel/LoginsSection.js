import { Fragment, useState } from 'react';
import { SAMPLE_PASSWORD, sampleCompanies } from '../../sample/companies.js';
import { fillSignIn } from './fillSignIn.js';

export function LoginsSection({ appWindow }) {
  const [failure, setFailure] = useState();
  const fill = (login) => fillSignIn(appWindow, { ...login, password: SAMPLE_PASSWORD }).then(setFailure, setFailure);
  return (
    <section>
      <h2>Sample logins</h2>
      <p>
        A name fills in Sign-in. Every password is <code style={{ whiteSpace: 'nowrap' }}>{SAMPLE_PASSWORD}</code>, for
        single sign-on too. Another tab is another phone.
      </p>
      {Object.values(sampleCompanies).map(({ code, name, people }) => (
        <Fragment key={code}>
          <strong>
            {name} ({code})
          </strong>
          <div className="row">
            {people.map(({ email, displayName, role }) => (
              <button key={email} title={email} onClick={() => fill({ tenantCode: code, email })}>
                {displayName}
                {role === 'admin' && ' (admin)'}
              </button>
            ))}
          </div>
        </Fragment>
      ))}
      {failure && <p role="alert">{failure.message}</p>}
    </section>
  );
}
