import { exportDraft } from '../../backend/services/documents/conversionService.js';
import { uploadDocument } from '../../backend/services/documents/documentService.js';

const LEASE = `OFFICE LEASE

This fictional lease is made between Harbor Row LLC (the "Landlord") and Quill & Ink Ltd (the "Tenant") for Suite 4, 18 Harbor Row (the "Premises").

1. Term and Rent

1.1 Term. The term begins on March 1, 2027 and continues for five years, unless sooner terminated.

1.2 Rent. The Tenant shall pay rent of $4,200 per month in advance. On each anniversary the rent increases by three percent.

1.3 Deposit. The Landlord shall hold $8,400 as a security deposit, and return it within 30 days after the Tenant vacates.

2. The Premises

2.1 Repairs. The Landlord shall maintain the roof, structure and heating. The Tenant shall keep the interior in good condition, fair wear and tear excepted.

2.2 Dealings. The Tenant shall not assign this lease or sublet the Premises without the Landlord's written consent.

3. General

3.1 Break Option. The Tenant may terminate this lease at the end of the third year by giving six months' notice.

3.2 Governing Law. This lease is governed by the laws of the State of New York.`;

/** A contract for the lawyer to search and review. */
export async function seedDocuments(context, lawyer) {
  const name = 'Harbor Row office lease.pdf';
  const file = await exportDraft({ name, text: LEASE, format: 'pdf' });
  await uploadDocument(context, lawyer, name, file);
}
