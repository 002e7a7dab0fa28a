import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDisclosure } from '@/hooks/useDisclosure';
import { spacing } from '@/themes';
import { formatDisplayUrl } from '@/utils/displayUrl';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { createProductLinkSchema } from './productLinkSchema';

interface ProductLinkControlProps {
  destinationUrl: string;
  productUrl: string | undefined;
  onChange: (productUrl: string | undefined) => void;
}

/** Points the link at another page on the destination's host. */
export function ProductLinkControl({
  destinationUrl,
  productUrl,
  onChange,
}: ProductLinkControlProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { host } = new URL(destinationUrl);
  const schema = createProductLinkSchema(host, t);

  return (
    <View style={styles.control}>
      {productUrl ? (
        <View style={styles.selection}>
          <Icon name="tag-outline" size={20} color="primary" />
          <Text variant="chip" numberOfLines={1} ellipsizeMode="middle" style={styles.url}>
            {t('linkSheet.product.selected', { url: formatDisplayUrl(productUrl) })}
          </Text>
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t('linkSheet.product.remove')}
            onPress={() => onChange(undefined)}
          />
        </View>
      ) : (
        <Button
          label={t('linkSheet.product.add')}
          icon="tag-plus-outline"
          variant="text"
          size="compact"
          onPress={sheet.open}
        />
      )}
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('linkSheet.product.title')}
        subtitle={t('linkSheet.product.subtitle')}
      >
        <Formik
          initialValues={{ productUrl: '' }}
          validationSchema={schema}
          onSubmit={(values) => {
            onChange(schema.cast(values).productUrl);
            sheet.close();
          }}
        >
          {({ submitForm }) => (
            <>
              <TextField
                name="productUrl"
                label={t('linkSheet.product.label')}
                hint={t('linkSheet.product.hint', { host })}
                placeholder={`${host}/…`}
                autoCapitalize="none"
                autoCorrect={false}
                inputMode="url"
                returnKeyType="done"
                onSubmitEditing={submitForm}
              />
              <Button label={t('linkSheet.product.submit')} onPress={submitForm} />
            </>
          )}
        </Formik>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { marginVertical: -spacing.sm },
  selection: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  url: { flex: 1 },
});
