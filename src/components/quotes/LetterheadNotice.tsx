import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCompanyProfile } from '../../store/queries/companyProfileQueries';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Shown while the PDF would not say who sent it. */
export function LetterheadNotice(): ReactNode {
  const { data: profile } = useCompanyProfile();
  if (!profile || profile.name || profile.logoFileName) return null;
  return (
    <Notice tone="info" testID="notice-letterhead" message="The PDF has no letterhead yet.">
      <Button
        label="Add"
        aria-label="Add a letterhead"
        variant="plain"
        testID="action-openCompany"
        onPress={() => router.navigate('/settings/company')}
      />
    </Notice>
  );
}
