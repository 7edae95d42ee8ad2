import { exampleGtin } from '../../dev/seed/records';
import { choose, fill, follow, submit } from '../support/back-office';
import { browserForFile, download, firstVisitTo, pick, scanByKeyboard, screenshot, tap } from '../support/browser';
import { builtServerForFile } from '../support/built-server';
import { takeMail } from '../support/mail';
import { pdfText } from '../support/pdf';

const { server, camera, open, openBackOffice } = browserForFile({
  server: builtServerForFile({ template: 'template0' }),
  enter: firstVisitTo,
});

const administrator = { email: 'berta@proveedor.example' };
const surgeon = { email: 'iria@riasaltas.example' };
const lens = { gtin: exampleGtin(1), serial: '0071234', lot: 'L2301', expiry: `${new Date().getFullYear() + 3}-05-31` };

async function addLensToCatalogue(office) {
  await follow(office, 'Catálogo');
  await tap(office, 'Nuevo producto');
  await fill(office, { GTIN: lens.gtin, Modelo: 'Aura Mono', Dioptría: '21,50' });
  await office.getByRole('switch', { name: 'Precargada' }).check();
  await submit(office);
}

async function addClinicAndSurgeon(office) {
  await follow(office, 'Clientes');
  await tap(office, 'Nuevo cliente');
  await fill(office, {
    Nombre: 'Clínica Rías Altas',
    Código: 'RIAS',
    NIF: 'B15000000',
    Dirección: 'Rúa do Faro 4',
    'Código postal': '15001',
    Localidad: 'A Coruña',
    'Teléfono del especialista': '+34 981 000 000',
    'Correo del especialista': 'galicia@proveedor.example',
  });
  await submit(office);
  await follow(office, 'Usuarios del cliente');
  await tap(office, 'Invitar usuario');
  await fill(office, { 'Correo electrónico': surgeon.email, 'Nombre y apellidos': 'Iria Souto' });
  await choose(office, 'Rol', 'Cirujano/a');
  await submit(office, 'Invitar');
}

async function orderForASurgery(app) {
  await tap(app, 'Cirugías');
  await tap(app, 'Nueva cirugía');
  await app.getByLabel('Quirófano').fill('Quirófano 2');
  await app.getByLabel('Código de paciente').fill('P-0418');
  await app.getByRole('radio', { name: 'Ojo derecho' }).click();
  await tap(app, /^Guardar$/);
  await tap(app, 'P-0418 · OD');
  await tap(app, 'Solicitar lente');
  await pick(app, 'Modelo', 'Aura Mono');
  await pick(app, 'Dioptría', '+21,50 D');
  await tap(app, 'Enviar pedido');
  await expect(app).toShow('En camino');
}

async function shipAndDeliver(office) {
  await follow(office, 'Pedidos');
  await tap(office, 'Confirmar');
  await expect(office.getByRole('table')).toShow('Confirmado');
  await tap(office, 'Enviar');
  await office.getByLabel('Documento de envío').fill('EXP-1');
  await office.getByRole('textbox', { name: 'Etiquetas' }).click();
  await scanByKeyboard(office, lens);
  await submit(office, 'Enviar 1 unidad');
  await tap(office, 'Marcar entregado');
  await submit(office, 'Marcar entregado');
}

async function implant(app) {
  await app.reload();
  await tap(app, 'Escanear lente');
  await camera.show(lens);
  await expect(app).toShowVerdict('green', 'Lente correcta');
  await tap(app, 'Confirmar implante');
  await expect(app).toShow(/DN-\d{4}-00001/);
  // The built server loads another edition of the barcode library than Jest does.
  expect(await pdfText(await download(app, 'Ficha de implante (PDF)'))).toContain(lens.serial);
}

async function invoice(office) {
  await office.goto('/admin/');
  await office.getByRole('link', { name: 'Albaranes sin facturar' }).click();
  await office.getByLabel(/DN-\d{4}-00001/).check();
  await tap(office, 'Publicar su factura (1)');
  const values = { Número: 'F-1', Precio: '120', 'Impuesto %': '10', 'Total con impuestos': '132' };
  for (const [label, value] of Object.entries(values)) await office.getByRole('dialog').getByLabel(label).fill(value);
  await submit(office, 'Publicar factura');
}

test('from an empty database to the clinic opening the invoice of its first implant', async () => {
  await server.start();
  expect(await server.admin('invite', administrator.email)).toMatchObject({ code: 0 });
  await takeMail(server, administrator.email, /\/admin/);
  const office = await openBackOffice(administrator);
  await addLensToCatalogue(office);
  await addClinicAndSurgeon(office);

  await takeMail(server, surgeon.email, /le invita/);
  const app = await open(surgeon);
  await orderForASurgery(app);
  await shipAndDeliver(office);
  await implant(app);
  await invoice(office);

  await app.goto('/');
  await tap(app, 'Facturas');
  await tap(app, 'F-1');
  expect(await pdfText(await download(app, 'Abrir PDF'))).toMatch(/Clínica Rías Altas.*Aura Mono \+21,50 D.*132,00 €/);

  await follow(office, 'Exportar');
  const notes = String(await download(office, 'Descargar Albaranes de consumo en CSV'));
  expect(notes).toContain(`,implant,${lens.gtin},lens,Aura Mono,21.50,,0071234,L2301,${lens.expiry},,F-1,`);
  await screenshot(office, 'admin-exports');

  await follow(office, 'Registro de cambios');
  await expect(office.getByRole('row', { name: 'Invitó a un administrador' })).toShow('Consola del servidor');
  await expect(office.getByRole('row', { name: 'Envió unidades' })).toShow('Pedido n.º 1 · Envío EXP-1');
  await screenshot(office, 'admin-changes');
});
