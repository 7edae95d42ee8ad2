import { grouped, translations, unitWords } from '@iol/domain';
import { linkAt, mailMembers } from '../../jobs/notify';
import type { Scope } from '../../scope';

const strings = translations({
  es: {
    shipped: (document: string, units: string, client: string) => ({
      subject: `Envío ${document} en camino`,
      text: `Ha salido hacia ${client} el envío ${document}, con ${units}. Cuando llegue, registre su recepción en la aplicación:`,
    }),
    cancelled: (document: string, units: string, client: string) => ({
      subject: `Envío ${document} cancelado`,
      text: `Se ha cancelado la parte del envío ${document} que ${client} aún no había recibido: ${units}.`,
    }),
  },
  pt: {
    shipped: (document, units, client) => ({
      subject: `Envio ${document} a caminho`,
      text: `O envio ${document}, com ${units}, já seguiu para ${client}. Quando chegar, registe a receção na aplicação:`,
    }),
    cancelled: (document, units, client) => ({
      subject: `Envio ${document} cancelado`,
      text: `Foi cancelada a parte do envio ${document} que ${client} ainda não tinha recebido: ${units}.`,
    }),
  },
});

interface ShipmentNews {
  clientId: string;
  /** Its document. */
  name: string;
  units: number;
}

/** One mail a shipment, to each of its client's managers. */
export function mailShipments(scope: Scope, news: 'shipped' | 'cancelled', shipments: ShipmentNews[]): Promise<void> {
  const byClient = grouped(shipments, ({ clientId }) => clientId);

  return mailMembers(scope, [...byClient.keys()], ['manager'], ({ clientId, clientName, language }) =>
    (byClient.get(clientId) ?? []).map(({ name, units }) => {
      const { subject, text } = strings[language][news](name, unitWords[language].units(units), clientName);
      return { subject, text: `${text}\n\n${linkAt(scope, clientId, '/shipments')}` };
    }),
  );
}
