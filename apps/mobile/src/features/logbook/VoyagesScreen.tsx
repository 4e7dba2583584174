function SeasonCard({ season }: { season: Season }): ReactNode {
  return (
    <Card isInstrument>
      <Text role="heading" aria-level={2} size="heading" weight="bold">{`Season ${season.year} · ${formatCount(season.voyages.length, 'voyage')}`}</Text>
      <RunReadouts run={season} />
    </Card>
  );
}

/** Lists the voyages under their season's totals. Choosing one filters the logbook. */
export function VoyagesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const units = useUnits();
  const openVoyage = useStore(useServices().voyages.store);
  const { value: allVoyages, hasFailed } = useVoyageList();
  const items = useMemo(() => groupVoyagesBySeason(allVoyages ?? []).flatMap((season) => [season, ...season.voyages]), [allVoyages]);
  const showEntries = (voyageId: string | null): void => navigation.popTo('Logbook', { voyageId });

  function renderItem({ item }: { item: Season | Voyage }): ReactElement {
    if ('year' in item) return <SeasonCard season={item} />;
    const details = [formatDate(item.startedAtMs, item.timeZone), units.formatDistance(item.distanceNm).text, item.endedAtMs === null && 'open'];
    return <ListRow icon={Sailboat} title={item.title} detail={details.filter(Boolean).join(' · ')} onPress={() => showEntries(item.id)} />;
  }

  return (
    <Screen
      title="Voyages"
      hasOwnScrolling
      footer={!openVoyage && <Button variant="primary" icon={Sailboat} label="Start voyage" isFlexible onPress={() => navigation.navigate('NewVoyage')} />}
    >
      <ScreenList
        data={items}
        keyExtractor={(item) => ('year' in item ? item.year : item.id)}
        getItemType={(item) => ('year' in item ? 'season' : 'voyage')}
        renderItem={renderItem}
        ListHeaderComponent={<ListRow icon={BookOpen} title="All entries" style={{ marginBottom: SPACING_DP.sm }} onPress={() => showEntries(null)} />}
        ListEmptyComponent={hasFailed ? <LoadFailureBanner /> : null}
      />
    </Screen>
  );
}
