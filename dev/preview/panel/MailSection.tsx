import { useEffect, useState } from 'react';
import { controlApi } from './controlApi';

const POLL_INTERVAL_MS = 2000;

interface SentMail {
  to: string;
  subject: string;
  text: string;
}

function renderTextWithLinks(text: string) {
  return text.split(/(https?:\/\/\S+)/).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <a key={index} href={part} target="_blank" rel="noreferrer">
        {part}
      </a>
    )
  );
}

export default function MailSection() {
  const [messages, setMessages] = useState<SentMail[]>([]);

  useEffect(() => {
    const timer = setInterval(() => {
      void controlApi
        .get<SentMail[]>('/mail')
        .then(({ data }) => setMessages(data));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Sent mail</h2>
      {messages.length === 0 && <p>None yet.</p>}
      {messages.map(({ to, subject, text }, index) => (
        <details key={messages.length - index}>
          <summary>
            {subject} ({to})
          </summary>
          <p>{renderTextWithLinks(text)}</p>
        </details>
      ))}
    </section>
  );
}
