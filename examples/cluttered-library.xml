<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE plist PUBLIC "-//Apple Computer//DTD PLIST 1.0//EN" "http://www.apple.com/DTDs/PropertyList-1.0.dtd">
<plist version="1.0">
<dict>
	<key>Major Version</key><integer>1</integer>
	<key>Tracks</key>
	<dict>
		<key>1</key>
		<dict>
			<key>Track ID</key><integer>1</integer>
			<key>Name</key><string>Harbour Lights</string>
			<key>Artist</key><string>Quayside Static</string>
			<key>Album</key><string>Low Tide</string>
			<key>Size</key><integer>6848000</integer>
			<key>Total Time</key><integer>214000</integer>
			<key>Date Added</key><date>2012-01-03T00:00:00Z</date>
			<key>Bit Rate</key><integer>256</integer>
			<key>Play Count</key><integer>12</integer>
			<key>Persistent ID</key><string>00000000A11CE000</string>
			<key>Track Type</key><string>Remote</string>
		</dict>
		<key>2</key>
		<dict>
			<key>Track ID</key><integer>2</integer>
			<key>Name</key><string>HARBOUR LIGHTS</string>
			<key>Artist</key><string>Quayside Static</string>
			<key>Album</key><string>Low Tide</string>
			<key>Size</key><integer>3428800</integer>
			<key>Total Time</key><integer>214300</integer>
			<key>Date Added</key><date>2013-02-04T00:00:00Z</date>
			<key>Bit Rate</key><integer>128</integer>
			<key>Play Count</key><integer>3</integer>
			<key>Persistent ID</key><string>00000000A11CE001</string>
			<key>Track Type</key><string>Remote</string>
		</dict>
		<key>3</key>
		<dict>
			<key>Track ID</key><integer>3</integer>
			<key>Name</key><string>Große Straße</string>
			<key>Artist</key><string>Nachtbus</string>
			<key>Album</key><string>Endstation</string>
			<key>Size</key><integer>7480000</integer>
			<key>Total Time</key><integer>187000</integer>
			<key>Date Added</key><date>2014-03-05T00:00:00Z</date>
			<key>Bit Rate</key><integer>320</integer>
			<key>Play Count</key><integer>7</integer>
			<key>Persistent ID</key><string>00000000A11CE002</string>
			<key>Track Type</key><string>File</string>
			<key>Location</key><string>file:///Music/Nachtbus/Endstation/3%20Gro%C3%9Fe%20Stra%C3%9Fe.m4a</string>
		</dict>
		<key>4</key>
		<dict>
			<key>Track ID</key><integer>4</integer>
			<key>Name</key><string>GROSSE STRASSE</string>
			<key>Artist</key><string>Nachtbus</string>
			<key>Album</key><string>Endstation</string>
			<key>Size</key><integer>4488000</integer>
			<key>Total Time</key><integer>187000</integer>
			<key>Date Added</key><date>2015-04-06T00:00:00Z</date>
			<key>Bit Rate</key><integer>192</integer>
			<key>Play Count</key><integer>1</integer>
			<key>Persistent ID</key><string>00000000A11CE003</string>
			<key>Track Type</key><string>File</string>
			<key>Location</key><string>file:///Music/Nachtbus/Endstation/4%20GROSSE%20STRASSE.m4a</string>
		</dict>
		<key>5</key>
		<dict>
			<key>Track ID</key><integer>5</integer>
			<key>Name</key><string>Slow Ferry</string>
			<key>Artist</key><string>Tin Orchard</string>
			<key>Album</key><string>Windfall</string>
			<key>Size</key><integer>7744000</integer>
			<key>Total Time</key><integer>242000</integer>
			<key>Date Added</key><date>2016-05-07T00:00:00Z</date>
			<key>Bit Rate</key><integer>256</integer>
			<key>Play Count</key><integer>21</integer>
			<key>Persistent ID</key><string>00000000A11CE004</string>
			<key>Track Type</key><string>Remote</string>
		</dict>
		<key>6</key>
		<dict>
			<key>Track ID</key><integer>6</integer>
			<key>Name</key><string>Slow Ferry</string>
			<key>Artist</key><string>Tin Orchard</string>
			<key>Album</key><string>Windfall</string>
			<key>Size</key><integer>7788800</integer>
			<key>Total Time</key><integer>243400</integer>
			<key>Date Added</key><date>2017-06-08T00:00:00Z</date>
			<key>Bit Rate</key><integer>256</integer>
			<key>Play Count</key><integer>2</integer>
			<key>Persistent ID</key><string>00000000A11CE005</string>
			<key>Track Type</key><string>Remote</string>
		</dict>
		<key>7</key>
		<dict>
			<key>Track ID</key><integer>7</integer>
			<key>Name</key><string>Slow Ferry</string>
			<key>Artist</key><string>Tin Orchard</string>
			<key>Album</key><string>Windfall</string>
			<key>Size</key><integer>3872000</integer>
			<key>Total Time</key><integer>242000</integer>
			<key>Date Added</key><date>2018-07-09T00:00:00Z</date>
			<key>Bit Rate</key><integer>128</integer>
			<key>Persistent ID</key><string>00000000A11CE006</string>
			<key>Track Type</key><string>File</string>
			<key>Location</key><string>file:///Music/Tin%20Orchard/Windfall/7%20Slow%20Ferry.m4a</string>
		</dict>
		<key>8</key>
		<dict>
			<key>Track ID</key><integer>8</integer>
			<key>Name</key><string>Зимняя дорога</string>
			<key>Artist</key><string>Северный хор</string>
			<key>Album</key><string>Снег</string>
			<key>Size</key><integer>6336000</integer>
			<key>Total Time</key><integer>198000</integer>
			<key>Date Added</key><date>2019-08-10T00:00:00Z</date>
			<key>Bit Rate</key><integer>256</integer>
			<key>Play Count</key><integer>4</integer>
			<key>Persistent ID</key><string>00000000A11CE007</string>
			<key>Track Type</key><string>Remote</string>
		</dict>
		<key>9</key>
		<dict>
			<key>Track ID</key><integer>9</integer>
			<key>Name</key><string>зимняя дорога</string>
			<key>Artist</key><string>Северный хор</string>
			<key>Album</key><string>Снег</string>
			<key>Size</key><integer>6352000</integer>
			<key>Total Time</key><integer>198500</integer>
			<key>Date Added</key><date>2020-09-11T00:00:00Z</date>
			<key>Bit Rate</key><integer>256</integer>
			<key>Play Count</key><integer>9</integer>
			<key>Persistent ID</key><string>00000000A11CE008</string>
			<key>Track Type</key><string>Remote</string>
		</dict>
		<key>10</key>
		<dict>
			<key>Track ID</key><integer>10</integer>
			<key>Name</key><string>Salt &#38; Copper</string>
			<key>Artist</key><string>Tin Orchard</string>
			<key>Album</key><string>Windfall</string>
			<key>Size</key><integer>7040000</integer>
			<key>Total Time</key><integer>176000</integer>
			<key>Date Added</key><date>2012-10-12T00:00:00Z</date>
			<key>Bit Rate</key><integer>320</integer>
			<key>Play Count</key><integer>5</integer>
			<key>Persistent ID</key><string>00000000A11CE009</string>
			<key>Track Type</key><string>File</string>
			<key>Location</key><string>file:///Music/Tin%20Orchard/Windfall/10%20Salt%20&#38;%20Copper.m4a</string>
		</dict>
		<key>11</key>
		<dict>
			<key>Track ID</key><integer>11</integer>
			<key>Name</key><string>Salt &#38; Copper</string>
			<key>Artist</key><string>Tin Orchard</string>
			<key>Album</key><string>Windfall</string>
			<key>Size</key><integer>3520000</integer>
			<key>Total Time</key><integer>176000</integer>
			<key>Date Added</key><date>2013-11-13T00:00:00Z</date>
			<key>Bit Rate</key><integer>160</integer>
			<key>Persistent ID</key><string>00000000A11CE00A</string>
			<key>Track Type</key><string>File</string>
			<key>Location</key><string>file:///Music/Tin%20Orchard/Windfall/11%20Salt%20&#38;%20Copper.m4a</string>
		</dict>
		<key>12</key>
		<dict>
			<key>Track ID</key><integer>12</integer>
			<key>Name</key><string>Lantern Waltz</string>
			<key>Artist</key><string>Moth Parade</string>
			<key>Album</key><string>Attic Songs</string>
			<key>Size</key><integer>6400000</integer>
			<key>Total Time</key><integer>200000</integer>
			<key>Date Added</key><date>2014-12-14T00:00:00Z</date>
			<key>Bit Rate</key><integer>256</integer>
			<key>Play Count</key><integer>8</integer>
			<key>Persistent ID</key><string>00000000A11CE00B</string>
			<key>Track Type</key><string>Remote</string>
		</dict>
		<key>13</key>
		<dict>
			<key>Track ID</key><integer>13</integer>
			<key>Name</key><string>Lantern Waltz</string>
			<key>Artist</key><string>Moth Parade</string>
			<key>Album</key><string>Attic Songs</string>
			<key>Size</key><integer>6528000</integer>
			<key>Total Time</key><integer>204000</integer>
			<key>Date Added</key><date>2015-01-15T00:00:00Z</date>
			<key>Bit Rate</key><integer>256</integer>
			<key>Play Count</key><integer>1</integer>
			<key>Persistent ID</key><string>00000000A11CE00C</string>
			<key>Track Type</key><string>Remote</string>
		</dict>
		<key>14</key>
		<dict>
			<key>Track ID</key><integer>14</integer>
			<key>Name</key><string>Intro</string>
			<key>Artist</key><string>Moth Parade</string>
			<key>Album</key><string>Attic Songs</string>
			<key>Size</key><integer>1952000</integer>
			<key>Total Time</key><integer>61000</integer>
			<key>Date Added</key><date>2016-02-16T00:00:00Z</date>
			<key>Bit Rate</key><integer>256</integer>
			<key>Play Count</key><integer>2</integer>
			<key>Persistent ID</key><string>00000000A11CE00D</string>
			<key>Track Type</key><string>Remote</string>
		</dict>
		<key>15</key>
		<dict>
			<key>Track ID</key><integer>15</integer>
			<key>Name</key><string>Intro</string>
			<key>Artist</key><string>Moth Parade</string>
			<key>Album</key><string>Cellar Songs</string>
			<key>Size</key><integer>1920000</integer>
			<key>Total Time</key><integer>60000</integer>
			<key>Date Added</key><date>2017-03-17T00:00:00Z</date>
			<key>Bit Rate</key><integer>256</integer>
			<key>Play Count</key><integer>3</integer>
			<key>Persistent ID</key><string>00000000A11CE00E</string>
			<key>Track Type</key><string>Remote</string>
		</dict>
		<key>16</key>
		<dict>
			<key>Track ID</key><integer>16</integer>
			<key>Name</key><string>春風のうた</string>
			<key>Artist</key><string>青空楽団</string>
			<key>Album</key><string>四季</string>
			<key>Size</key><integer>7392000</integer>
			<key>Total Time</key><integer>231000</integer>
			<key>Date Added</key><date>2018-04-18T00:00:00Z</date>
			<key>Bit Rate</key><integer>256</integer>
			<key>Play Count</key><integer>14</integer>
			<key>Persistent ID</key><string>00000000A11CE00F</string>
			<key>Track Type</key><string>Remote</string>
		</dict>
		<key>17</key>
		<dict>
			<key>Track ID</key><integer>17</integer>
			<key>Name</key><string>春風のうた</string>
			<key>Artist</key><string>青空楽団</string>
			<key>Album</key><string>四季</string>
			<key>Size</key><integer>7420800</integer>
			<key>Total Time</key><integer>231900</integer>
			<key>Date Added</key><date>2019-05-19T00:00:00Z</date>
			<key>Bit Rate</key><integer>256</integer>
			<key>Play Count</key><integer>6</integer>
			<key>Persistent ID</key><string>00000000A11CE010</string>
			<key>Track Type</key><string>Remote</string>
		</dict>
		<key>18</key>
		<dict>
			<key>Track ID</key><integer>18</integer>
			<key>Name</key><string>A Very Long Goodbye at the Last Station Before the Sea (Live in the Old Boathouse)</string>
			<key>Artist</key><string>Moth Parade and the Boathouse String Ensemble</string>
			<key>Album</key><string>Cellar Songs</string>
			<key>Size</key><integer>13184000</integer>
			<key>Total Time</key><integer>412000</integer>
			<key>Date Added</key><date>2020-06-20T00:00:00Z</date>
			<key>Bit Rate</key><integer>256</integer>
			<key>Play Count</key><integer>1</integer>
			<key>Persistent ID</key><string>00000000A11CE011</string>
			<key>Track Type</key><string>Remote</string>
		</dict>
	</dict>
</dict>
</plist>
