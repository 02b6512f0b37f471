import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { getQuotation } from '../database/quotationRepository';
import { selectPageSize, type PdfDocument } from '../domain/pdfDocument';
import { createQuotationDocument } from '../domain/quotationDocument';
import { readCompanyProfile } from '../preferences/companyProfileStorage';
import { useServices, type PdfAction, type PdfOutcome } from '../services/services';
import { useDatabase } from './databaseQueries';
import { useSettings } from './settingsQueries';

type DocumentResult = PdfDocument | 'missing' | 'unreadable';

/** The document is always built from storage, so what is sent is what was saved. */
function useDocumentLoader(id: string): () => Promise<DocumentResult> {
  const database = useDatabase();
  const { images } = useServices();
  const { numberFormat } = useSettings();
  return async () => {
    const quotation = await getQuotation(database, id);
    if (typeof quotation === 'string') return quotation;
    const profile = await readCompanyProfile();
    const logoUrl = profile.logoFileName && (await images.readImage(profile.logoFileName));
    const stampUrl = profile.stampFileName && (await images.readImage(profile.stampFileName));
    return createQuotationDocument(quotation, {
      letterhead: { ...profile, logoUrl, stampUrl },
      numberFormat,
      pageSize: selectPageSize(getLocales()[0].regionCode),
    });
  };
}

export function useQuotationDocument(id: string): UseQueryResult<DocumentResult> {
  return useQuery({ queryKey: ['quotations', 'document', id], queryFn: useDocumentLoader(id), gcTime: 0 });
}

export function useExportQuotation(id: string): UseMutationResult<PdfOutcome, Error, PdfAction> {
  const loadDocument = useDocumentLoader(id);
  const { pdf } = useServices();
  return useMutation({
    mutationFn: async (action: PdfAction) => {
      const document = await loadDocument();
      if (typeof document === 'string') throw new Error(`Quotation ${id} is ${document}`);
      return pdf[action](document);
    },
  });
}
