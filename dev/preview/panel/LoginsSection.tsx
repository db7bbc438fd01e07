import { DEMO_LOGINS, DEMO_PASSWORD } from '../../demo/logins';

export default function LoginsSection() {
  return (
    <section>
      <h2>Demo logins</h2>
      {Object.values(DEMO_LOGINS).map(({ email, description }) => (
        <div key={email} className="row">
          <code>{email}</code>
          <p>{description}</p>
        </div>
      ))}
      <div className="row">
        <code>{DEMO_PASSWORD}</code>
        <p>Password for all three</p>
      </div>
    </section>
  );
}
