import noop from 'lodash/noop';
import type { ReactNode } from 'react';
import { Image, Linking, View } from 'react-native';
import { MAX_IMAGE_MEGABYTES } from '../../store/domain/companyProfile';
import { usePickImage, useStoredImage } from '../../store/queries/companyProfileQueries';
import { useFieldValue } from '../form/Form';
import { Button } from '../ui/Button';
import { Card, CardHeader } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { colorsByScheme } from '../ui/colors';
import { createStylesHook } from '../ui/theme';
import { radius, spacing } from '../ui/tokens';

interface CompanyImageFieldProps {
  /** Forms the field name `<name>FileName` and the test ids. */
  name: 'logo' | 'stamp';
  title: string;
  hint: string;
}

export function CompanyImageField({ name, title, hint }: CompanyImageFieldProps): ReactNode {
  const styles = useStyles();
  const [fileName, setFileName] = useFieldValue<string | null>(`${name}FileName`);
  const image = useStoredImage(fileName);
  const picker = usePickImage();
  const errorProps = { tone: 'error', testID: `error-${name}` } as const;
  const pickLabel = fileName ? 'Replace' : 'Choose';

  const pickImage = (): void =>
    void picker
      .mutateAsync()
      .then((result) => result.status === 'picked' && setFileName(result.fileName), noop);

  function removeImage(): void {
    picker.reset();
    setFileName(null);
  }

  return (
    <Card>
      <View>
        <CardHeader title={title} />
        <Text size="caption" color="textMuted">
          {hint}
        </Text>
      </View>
      {image.data && (
        <View style={styles.frame}>
          <Image
            testID={`image-${name}`}
            accessible
            aria-label={title}
            source={{ uri: image.data }}
            resizeMode="contain"
            style={styles.image}
          />
        </View>
      )}
      {fileName && !image.isPending && !image.data && (
        <Notice
          tone="warning"
          testID={`notice-${name}`}
          message="This image is no longer on the phone, so the PDF leaves it out."
        />
      )}
      {picker.isError && <Notice {...errorProps} message="Could not use that image. Try another one." />}
      {picker.data?.status === 'tooLarge' && (
        <Notice {...errorProps} message={`Choose an image of at most ${MAX_IMAGE_MEGABYTES} MB.`} />
      )}
      {picker.data?.status === 'permissionDenied' && (
        <Notice {...errorProps} message="Flutewise is not allowed to open your photos.">
          <Button
            label="Open system settings"
            variant="plain"
            testID="action-openSystemSettings"
            onPress={() => Linking.openSettings()}
          />
        </Notice>
      )}
      <View style={styles.buttons}>
        <Button
          label={`${pickLabel} ${name}`}
          testID={`action-pick-${name}`}
          disabled={picker.isPending}
          style={styles.button}
          onPress={pickImage}
        />
        {fileName && (
          <Button
            label="Remove"
            aria-label={`Remove ${name}`}
            testID={`action-remove-${name}`}
            style={styles.button}
            onPress={removeImage}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    // White in both schemes, as the printed page is.
    backgroundColor: colorsByScheme.light.surface,
  },
  image: { width: '100%', height: 88 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
