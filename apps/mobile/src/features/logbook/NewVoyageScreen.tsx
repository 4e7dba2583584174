export function NewVoyageScreen(): ReactNode {
  const { voyages } = useServices();
  const { runAction, errorMessage } = useAction();
  const nameField = useField(NAME_FORMAT, { defaultValue: useRouteParams<'NewVoyage'>()?.title });
  const leaveScreen = useDiscardGuard(nameField.isEdited);

  async function startVoyage(): Promise<void> {
    await voyages.startVoyage(readFieldValues({ name: nameField }).name ?? '');
    leaveScreen();
  }

  return (
    <Screen
      title="New voyage"
      subtitle={useActiveVessel()?.name}
      errorMessage={errorMessage}
      footer={<Button variant="primary" icon={Sailboat} label="Start voyage" isFlexible onPress={() => runAction(startVoyage)} />}
    >
      <TextField label="Name" hint="Such as Fowey to St Mawes. You can change it later." autoCapitalize="words" field={nameField} />
      <RecordingSwitches />
    </Screen>
  );
}
