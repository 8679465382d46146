// A menu sheet whose rows carry their own handlers. A falsy entry is an action that does not apply.
import type { OptionContent } from '../../../components/OptionRow';
import { OptionSheet } from '../../../components/OptionSheet';

export interface Action extends OptionContent {
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: (Action | false | undefined)[];
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const options = actions.filter((action) => !!action).map((action) => ({ ...action, value: action.label }));
  return (
    <OptionSheet
      isVisible
      options={options}
      onSelect={(label) => options.find((option) => option.value === label)?.onPress()}
      {...sheetProps}
    />
  );
}
