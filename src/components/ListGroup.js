import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../theme';
import { AppText } from './AppText';

export function ListGroup({ title, role, children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && (
        <AppText
          role="heading"
          variant="label"
          color="textSecondary"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View role={role} aria-label={role && title} style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.lg },
  rows: { borderRadius: radii.lg, backgroundColor: colors.surface },
  separator: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.border,
  },
}));
