import { useEffect, useRef, useState, type ReactNode } from 'react';
import { STATE_PATH, type CameraOrder, type WorkbenchState } from './state';

function useWorkbenchState(): WorkbenchState {
  const [state, setState] = useState<WorkbenchState>({ accounts: [], mails: [], trays: [] });
  useEffect(() => {
    const load = async (): Promise<void> => {
      const response = await fetch(STATE_PATH).catch(() => undefined);
      if (response?.ok) setState(await response.json());
    };
    void load();
    const timer = setInterval(load, 1500);
    return () => clearInterval(timer);
  }, []);
  return state;
}

function Copyable({ text }: { text: string }): ReactNode {
  return (
    <button className="copy" title="Copy" onClick={() => navigator.clipboard.writeText(text)}>
      {text}
    </button>
  );
}

function Inbox({ mails }: Pick<WorkbenchState, 'mails'>): ReactNode {
  if (mails.length === 0) return <p>Nothing yet. Ask for a code in the app.</p>;
  return mails.map(({ to, subject, text }, index) => {
    const code = /^\d{8}$/m.exec(text)?.[0];
    return code ? (
      <p key={index}>
        <Copyable text={code} /> Code for {to}
      </p>
    ) : (
      <details key={index}>
        <summary>
          {subject} ({to})
        </summary>
        <pre>{text}</pre>
      </details>
    );
  });
}

export function Workbench(): ReactNode {
  const { accounts, mails, trays } = useWorkbenchState();
  const phone = useRef<HTMLIFrameElement>(null);
  const [trayIndex, setTrayIndex] = useState(0);
  const tellCamera = (order: CameraOrder): void => phone.current?.contentWindow?.postMessage(order);

  return (
    <>
      <iframe ref={phone} title="The app" src="/app/" allow="camera" />
      <main>
        <h1>Workbench</h1>
        <p>
          Sign in as the nurse and tap the first surgery. Click its lens below, then the right injector, then{' '}
          <i lang="es">Confirmar implante</i>. The supplier's{' '}
          <a href="/admin/" target="_blank">
            back office
          </a>{' '}
          opens in another tab.
        </p>
        <section>
          <h2>
            1. Accounts <small>Click to copy</small>
          </h2>
          {accounts.map(({ email, description }) => (
            <p key={email}>
              <Copyable text={email} /> {description}
            </p>
          ))}
        </section>
        <section>
          <h2>2. Mail</h2>
          <Inbox mails={mails} />
        </section>
        <section className="wide">
          <h2>
            3. Labels <small>Click one to hold it before the camera</small>
          </h2>
          <p>
            <select aria-label="Client" value={trayIndex} onChange={({ target }) => setTrayIndex(Number(target.value))}>
              {trays.map(({ clientName }, index) => (
                <option key={clientName} value={index}>
                  {clientName}
                </option>
              ))}
            </select>{' '}
            <label>
              <input
                type="checkbox"
                role="switch"
                onChange={({ target }) => tellCamera({ useWebcam: target.checked })}
              />{' '}
              Use the webcam
            </label>
          </p>
          <div className="tray">
            {trays[trayIndex]?.labels.map(({ title, caption, picture }) => (
              <button key={title + picture} onClick={() => tellCamera({ picture })}>
                <img src={picture} alt="" />
                <b>{title}</b>
                <small>{caption}</small>
              </button>
            ))}
          </div>
        </section>
      </main>
    </>
  );
}
